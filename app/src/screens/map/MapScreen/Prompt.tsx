import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Text, Touchable } from '../../../components/ui';
import { LARGEST_TEXT, styles } from './styles';
import type { PromptLine } from './usePrompt';

export function Prompt({ line }: { line: PromptLine }): ReactElement {
  return (
    <View testID="prompt" style={styles.prompt}>
      <View style={styles.promptPill} />
      <Touchable onPress={line.onPress} style={styles.promptAction}>
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={styles.promptText}
        >
          {line.message}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label={line.dismissLabel}
        onPress={line.onDismiss}
      />
    </View>
  );
}

import { SIGN_IN_CODE_LENGTH } from '@hunting/core/accounts';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '../../../components/ui';
import { strings } from '../../../i18n';
import { styles } from './styles';

interface Props {
  code: string;
  wrong: boolean;
  onChange: (code: string) => void;
}

/** One input lies over the boxes, so that paste, autofill and backspace all work. */
export function DigitBoxes({ code, wrong, onChange }: Props): ReactElement {
  return (
    <View>
      <View aria-hidden style={styles.digits}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.digit,
              wrong && styles.wrongDigit,
              index === code.length && styles.nextDigit,
            ]}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={strings.accounts.code.label}
        value={code}
        onChangeText={(typed) =>
          onChange(typed.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.codeInput}
      />
    </View>
  );
}

import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextInput } from 'react-native';
import { Notice, Stack, Text } from '../../../components/ui';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { styles } from './styles';

interface Props {
  control: Control<{ email: string }>;
  onSubmit: () => void;
}

export function EmailField({ control, onSubmit }: Props): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'email' });
  const label = strings.accounts.welcome.email;
  return (
    <Stack gap="xs">
      <Text variant="label" style={styles.white}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        selectionColor={colors.onDarkMuted}
        style={styles.email}
      />
      {error?.message !== undefined && (
        <Notice tone="danger" message={error.message} />
      )}
    </Stack>
  );
}

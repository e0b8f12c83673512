import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useDebounce } from 'use-debounce';
import { SEARCH_DEBOUNCE_MS } from '../../../constants/timing';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { styles } from './styles';

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBar({
  label,
  value,
  onChangeText,
  ...rest
}: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.bar, focused && styles.focused]}>
      <Icon name="magnify" color={colors.muted} />
      <TextInput
        {...rest}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={120}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={strings.common.clearSearch}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

interface Search {
  /** What was typed, trimmed, once the typing pauses. */
  query: string;
  bar: Pick<Props, 'value' | 'onChangeText'>;
}

export function useSearch(): Search {
  const [value, onChangeText] = useState('');
  const [settled] = useDebounce(value.trim(), SEARCH_DEBOUNCE_MS);
  return { query: value === '' ? '' : settled, bar: { value, onChangeText } };
}

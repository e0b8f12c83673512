import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { IconName } from '../../../constants/icons';
import { colors } from '../../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  selected,
  onPress,
  icon,
  role = 'checkbox',
}: ChipProps): ReactElement {
  const ink = selected ? colors.onDark : colors.indigo;
  const shown = selected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {shown && <Icon name={shown} size={18} color={ink} />}
        <Text variant="label" style={[styles.label, { color: ink }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface RowProps {
  label: string;
  /** Wraps onto more lines, where the default scrolls sideways. */
  wrap?: boolean;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipRow({
  label,
  wrap,
  role = 'group',
  children,
}: RowProps): ReactElement {
  const row = (
    <View
      role={role}
      aria-label={label}
      style={[styles.row, wrap && styles.wrap]}
    >
      {children}
    </View>
  );
  if (wrap) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

interface ChipsProps<Value extends string> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  wrap?: boolean;
}

/** One of several. For several of several, put `Chip`s in a `ChipRow`. */
export function Chips<Value extends string>({
  options,
  value,
  onChange,
  ...row
}: ChipsProps<Value>): ReactElement {
  return (
    <ChipRow {...row} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

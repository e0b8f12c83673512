import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../../constants/icons';
import { strings } from '../../../i18n';
import { colors, type Tone } from '../../../theme';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles';

interface Props {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  count?: number;
  locked?: boolean;
  /** Makes the row one of a set of radio buttons. */
  selected?: boolean;
  disabled?: boolean;
  /** In place of the chevron; `null` for nothing. */
  trailing?: ReactNode;
}

function endIcon({ locked, selected }: Props): IconName {
  if (selected !== undefined)
    return selected ? 'radiobox-marked' : 'radiobox-blank';
  return locked ? 'lock-outline' : 'chevron-right';
}

export function MenuRow(props: Props): ReactElement {
  const {
    label,
    description,
    icon,
    tone,
    count = 0,
    locked,
    selected,
    trailing,
  } = props;
  const name = count > 0 ? `${label}, ${count}` : label;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={locked ? strings.common.lockedLabel(label) : name}
      aria-checked={selected}
      accessibilityHint={description}
      disabled={props.disabled}
      onPress={props.onPress}
      style={[styles.row, props.disabled && styles.disabled]}
    >
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="strong" tone={tone === 'danger' ? tone : undefined}>
          {label}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="label" style={styles.countText}>
            {count}
          </Text>
        </View>
      )}
      {trailing === undefined ? (
        <Icon
          name={endIcon(props)}
          color={selected ? colors.primary : colors.muted}
        />
      ) : (
        trailing
      )}
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

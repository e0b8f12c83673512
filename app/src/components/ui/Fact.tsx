import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { colors } from '../../theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Stack';
import { Text } from './Text';

const shrink = { flexShrink: 1 };

interface FactProps {
  label: string;
  value: string | null;
  icon?: IconName;
}

/** A labelled value on a detail screen. Without a value it draws nothing. */
export function Fact({ label, value, icon }: FactProps): ReactElement | null {
  if (value === null) return null;
  return (
    <Row gap="md">
      {icon && <IconTile name={icon} />}
      <View style={shrink}>
        <Text variant="caption">{label}</Text>
        <Text variant="strong" selectable>
          {value}
        </Text>
      </View>
    </Row>
  );
}

/** A small icon and a line of text on a card. Without a text it draws nothing. */
export function MetaLine({
  icon,
  text,
  lines,
}: {
  icon: IconName;
  text: string | null;
  lines?: number;
}): ReactElement | null {
  if (text === null) return null;
  return (
    <Row>
      <Icon name={icon} size={18} color={colors.muted} />
      <Text variant="caption" numberOfLines={lines} style={shrink}>
        {text}
      </Text>
    </Row>
  );
}

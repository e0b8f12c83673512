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
  value: string;
  icon?: IconName;
}

/** A labelled value on a detail screen. */
export function Fact({ label, value, icon }: FactProps): ReactElement {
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

/** A small icon and a line of text on a card. */
export function MetaLine({
  icon,
  text,
  lines,
}: {
  icon: IconName;
  text: string;
  lines?: number;
}): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={18} color={colors.muted} />
      <Text variant="caption" numberOfLines={lines} style={shrink}>
        {text}
      </Text>
    </Row>
  );
}

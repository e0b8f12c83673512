import {
  incidentCategories,
  type IncidentCategory,
} from '@hunting/core/incidents';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FieldFrame } from '../../../components/form';
import { Icon, Stack, Text, Touchable } from '../../../components/ui';
import { categoryIcons } from '../../../constants/incidentLooks';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { styles } from './styles';

/** Narrower than this, the longest word does not fit half a row. */
const TWO_COLUMNS_FROM = 290;

interface Props {
  value?: IncidentCategory;
  onChange: (category: IncidentCategory) => void;
  error?: string;
}

export function CategoryTiles({ value, onChange, error }: Props): ReactElement {
  const label = strings.incidents.report.category;
  const { width, fontScale } = useWindowDimensions();
  const oneColumn = width / fontScale < TWO_COLUMNS_FROM;
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {incidentCategories.map((category) => {
          const chosen = category === value;
          const full = oneColumn || category === 'other';
          const ink = chosen ? colors.onDark : colors.indigo;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-label={strings.shared.incidentCategory[category]}
              aria-checked={chosen}
              onDark={chosen}
              onPress={() => onChange(category)}
              style={[
                styles.tile,
                full && styles.fullTile,
                chosen && styles.chosenTile,
                error !== undefined && styles.invalidTile,
              ]}
            >
              <Stack
                gap="xs"
                style={[styles.tileContent, full && styles.fullTileContent]}
              >
                <Icon name={categoryIcons[category]} size={32} color={ink} />
                <Text
                  variant="strong"
                  centered
                  style={[styles.tileLabel, { color: ink }]}
                >
                  {strings.shared.incidentCategory[category]}
                </Text>
              </Stack>
              {chosen && (
                <View style={styles.tick}>
                  <Icon name="check-circle" size={20} color={ink} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

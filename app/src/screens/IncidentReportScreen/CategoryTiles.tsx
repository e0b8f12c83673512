import {
  incidentCategories,
  incidentCategoryNames,
  type IncidentCategory,
} from '@hunting/core/incidents';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldFrame } from '../../components/form';
import { Icon, Stack, Text, Touchable } from '../../components/ui';
import { categoryIcons } from '../../constants/incidentLooks';
import { strings } from '../../i18n';
import { colors } from '../../theme';
import { styles } from './styles';

interface Props {
  value?: IncidentCategory;
  onChange: (category: IncidentCategory) => void;
  error?: string;
}

export function CategoryTiles({ value, onChange, error }: Props): ReactElement {
  const label = strings.incidents.report.category;
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.tiles}>
        {incidentCategories.map((category) => {
          const chosen = category === value;
          const ink = chosen ? colors.onDark : colors.indigo;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-label={incidentCategoryNames[category]}
              aria-checked={chosen}
              onDark={chosen}
              onPress={() => onChange(category)}
              style={[
                styles.tile,
                chosen && styles.chosenTile,
                error !== undefined && styles.invalidTile,
              ]}
            >
              <Stack gap="xs" style={styles.tileContent}>
                <Icon name={categoryIcons[category]} size={32} color={ink} />
                <Text variant="strong" centered style={{ color: ink }}>
                  {incidentCategoryNames[category]}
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

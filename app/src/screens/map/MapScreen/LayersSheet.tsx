import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { MappedGround } from '../../../api/resources/basemap/savedMaps';
import {
  type IconName,
  MenuRow,
  Sheet,
  type SheetControl,
} from '../../../components/ui';
import {
  type BasemapChoice,
  basemapPreference,
  platformBasemaps,
} from '../../../constants/mapPreferences';
import { useAppSelector } from '../../../hooks/data/useAppState';
import type { GroundMap } from '../../../hooks/basemap/useGroundMap';
import { usePreference } from '../../../hooks/data/usePreference';
import { strings } from '../../../i18n';
import { OfflineMapCard } from './OfflineMapCard';
import { SavedMaps } from './SavedMaps';
import { styles } from './styles';

interface Props {
  sheet: SheetControl;
  ground: MappedGround | null;
  groundMap: GroundMap;
  /** What is drawn over the basemap. */
  children?: ReactNode;
}

const words = strings.basemap;
const icons: Record<BasemapChoice, IconName> = {
  federation: 'map-check-outline',
  terrain: 'terrain',
  standard: 'map-outline',
  satellite: 'satellite-variant',
};

export function LayersSheet({
  sheet,
  ground,
  groundMap,
  children,
}: Props): ReactElement {
  const [choice, setChoice] = usePreference(basemapPreference);
  const hasSavedMaps = useAppSelector(
    ({ basemap }) => basemap.saved.length > 0,
  );
  const offered: BasemapChoice[] = [
    ...(groundMap.basemap || hasSavedMaps ? (['federation'] as const) : []),
    ...platformBasemaps(),
  ];
  const selected = offered.includes(choice) ? choice : offered[0];

  return (
    <Sheet {...sheet.props} title={strings.map.layersTitle}>
      {offered.length > 0 && (
        <View role="radiogroup" aria-label={words.title} style={styles.choices}>
          {offered.map((name) => (
            <MenuRow
              key={name}
              icon={icons[name]}
              label={words.choices[name]}
              description={
                name === 'federation'
                  ? words.federationHint
                  : words.platformHint
              }
              selected={name === selected}
              onPress={() => setChoice(name)}
            />
          ))}
        </View>
      )}
      <OfflineMapCard ground={ground} groundMap={groundMap} />
      {children}
      <SavedMaps />
    </Sheet>
  );
}

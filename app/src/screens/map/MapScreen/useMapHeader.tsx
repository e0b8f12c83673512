import { type ReactElement, useLayoutEffect } from 'react';
import { Icon, IconButton, Text, Touchable } from '../../../components/ui';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { LARGEST_TEXT, styles } from './styles';

const words = strings.map;

function GroundTitle({
  name,
  onPress,
}: {
  name: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      aria-label={words.changeGround(name)}
      onDark
      onPress={onPress}
      style={styles.ground}
    >
      <Text
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={styles.groundName}
      >
        {name}
      </Text>
      <Icon name="chevron-down" color={colors.onDark} />
    </Touchable>
  );
}

/** The chosen ground is the header's title, where it covers no map. */
export function useMapHeader(
  groundName: string | undefined,
  onGround: () => void,
  onReady: () => void,
): void {
  const navigation = useAppNavigation();
  const openGrounds = useStableHandler(onGround);
  const openReady = useStableHandler(onReady);
  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle:
        groundName === undefined
          ? undefined
          : () => <GroundTitle name={groundName} onPress={openGrounds} />,
      headerRight: () => (
        <>
          <IconButton
            variant="header"
            icon="clipboard-check-outline"
            label={words.fieldReady}
            onPress={openReady}
          />
          <IconButton
            variant="header"
            icon="format-list-bulleted"
            label={words.markerList}
            onPress={() => navigation.navigate('Markers')}
          />
        </>
      ),
    });
  }, [navigation, groundName, openGrounds, openReady]);
}

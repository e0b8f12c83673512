import type { Verdict } from '@hunting/core/position';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button, Icon, Text, Touchable } from '../../../components/ui';
import { locationRemedy } from '../../../helpers/position/locationRemedy';
import type { ChosenGround } from '../../../hooks/grounds/useChosenGround';
import type { LocationReading } from '../../../hooks/position/useLocation';
import { strings } from '../../../i18n';
import { bannerColors } from '../../../theme/mapColors';
import {
  type BannerContent,
  describeMissingFix,
  describeMissingGround,
  describeVerdict,
} from './bannerContent';
import { LARGEST_TEXT, styles } from './styles';

interface Props {
  location: LocationReading;
  chosen: ChosenGround;
  verdict: Verdict | null;
  onPress: () => void;
}

const NARROW_WIDTH = 370;

function useAgeMs(since: number | undefined): number {
  const [now, setNow] = useState(0);
  useEffect(() => {
    if (since === undefined) return undefined;
    const update = (): void => setNow(Date.now());
    update();
    const timer = setInterval(update, 1_000);
    return () => clearInterval(timer);
  }, [since]);
  return Math.max(now - (since ?? now), 0);
}

/** Answers "am I inside?" in one colour, one shape and one line. */
export function Banner({
  location: { state, fix, lastFix },
  chosen,
  verdict,
  onPress,
}: Props): ReactElement {
  const ageMs = useAgeMs(state === 'stale' ? lastFix?.at : undefined);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const remedy = locationRemedy(state);

  function describe(): BannerContent {
    if (state !== 'live' && (remedy || chosen.ground))
      return describeMissingFix(state, ageMs);
    if (chosen.ground && verdict && fix)
      return describeVerdict(verdict, fix, chosen.ground.name);
    return describeMissingGround(chosen);
  }

  const { tone, icon, title, detail, isDoubtful } = describe();
  const { fill, ink } = bannerColors[tone];
  const doubt = isDoubtful
    ? detail
    : chosen.ground?.archived
      ? strings.map.banner.archived
      : null;

  return (
    <View testID="banner" style={[styles.banner, { backgroundColor: fill }]}>
      <Touchable
        onDark={tone === 'inside' || tone === 'outside'}
        accessibilityHint={strings.map.banner.details}
        onPress={onPress}
        style={styles.bannerRow}
      >
        <Icon name={icon} size={isNarrow ? 28 : 34} color={ink} />
        <View style={styles.grow}>
          <Text
            aria-live="polite"
            numberOfLines={2}
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={[
              styles.bannerTitle,
              isNarrow && styles.narrowTitle,
              { color: ink },
            ]}
          >
            {title}
          </Text>
          {!isDoubtful && (
            <Text
              maxFontSizeMultiplier={LARGEST_TEXT}
              style={[styles.bannerDetail, { color: ink }]}
            >
              {detail}
            </Text>
          )}
        </View>
        {!isNarrow && <Icon name="chevron-right" color={ink} />}
      </Touchable>
      {doubt !== null && (
        <View style={styles.doubt}>
          <Icon name="alert" size={20} color={bannerColors.caution.ink} />
          <Text
            variant="strong"
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={[styles.grow, styles.doubtText]}
          >
            {doubt}
          </Text>
        </View>
      )}
      {remedy && (
        <Button variant="secondary" style={styles.remedy} {...remedy} />
      )}
    </View>
  );
}

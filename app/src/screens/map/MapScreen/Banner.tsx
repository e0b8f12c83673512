import type { Ground } from '@hunting/core/grounds';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/ui';
import { locationRemedy } from '../../../helpers/position/locationRemedy';
import { useAction } from '../../../hooks/data/useAction';
import type { ChosenGround } from '../../../hooks/grounds/useChosenGround';
import { useGroundActions } from '../../../hooks/grounds/useGrounds';
import type { LocationReading } from '../../../hooks/position/useLocation';
import { strings } from '../../../i18n';
import { bannerColors } from '../../../theme/mapColors';
import {
  type BannerContent,
  describeMissingFix,
  describeMissingGround,
  fittingLines,
} from './bannerContent';
import { styles } from './bannerStyles';
import { LARGEST_TEXT } from './styles';

interface Props {
  location: LocationReading;
  chosen: ChosenGround;
  /** What there is to say of a live fix. */
  verdict: BannerContent | null;
  /** The other ground that the hunter is in. */
  neighbour: Ground | undefined;
  onPress: () => void;
}

type Tone = BannerContent['tone'];

const NARROW_WIDTH = 370;

const isDark = (tone: Tone): boolean => tone !== 'caution' && tone !== 'plain';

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

/** Beside the words, since a row beneath them would hide too much of the map. */
function BannerButton({
  label,
  brief,
  tone,
  onPress,
}: {
  label: string;
  brief: string;
  tone: Tone;
  onPress: () => void;
}): ReactElement {
  const { ink } = bannerColors[tone];
  return (
    <Touchable
      onDark={isDark(tone)}
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { borderColor: ink }]}
    >
      <Text
        variant="strong"
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={{ color: ink }}
      >
        {brief}
      </Text>
    </Touchable>
  );
}

function ChooseButton({
  ground,
  tone,
}: {
  ground: Ground;
  tone: Tone;
}): ReactElement {
  const { chooseHeld } = useGroundActions();
  const { run } = useAction(strings.land.notChosen, () => chooseHeld(ground));
  return (
    <BannerButton
      label={strings.land.chooseNamed(ground.name)}
      brief={strings.land.choose}
      tone={tone}
      onPress={run}
    />
  );
}

/** Answers "am I inside?" in one colour, one shape and one line, with two more for what else matters here. */
export function Banner({
  location: { state, lastFix },
  chosen,
  verdict,
  neighbour,
  onPress,
}: Props): ReactElement {
  const ageMs = useAgeMs(state === 'stale' ? lastFix?.at : undefined);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const remedy = locationRemedy(state);

  const { tone, icon, title, hasName, lines } =
    state !== 'live' && (remedy || chosen.ground)
      ? describeMissingFix(state, ageMs)
      : (verdict ?? describeMissingGround(chosen));
  const { fill, ink } = bannerColors[tone];
  const shown = fittingLines(lines);
  const hasButton = Boolean(neighbour ?? remedy);

  return (
    <View testID="banner" style={[styles.banner, { backgroundColor: fill }]}>
      <Touchable
        onDark={isDark(tone)}
        accessibilityHint={strings.map.banner.details}
        onPress={onPress}
        style={styles.row}
      >
        {!hasButton && (
          <Icon name={icon} size={isNarrow ? 28 : 34} color={ink} />
        )}
        <View style={styles.texts}>
          <Text
            aria-live="polite"
            numberOfLines={hasName ? 1 : 2}
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={[
              styles.title,
              (isNarrow || neighbour) && styles.narrowTitle,
              remedy && styles.remedyTitle,
              { color: ink },
            ]}
          >
            {title}
          </Text>
          {shown.map(({ text, warns }, index) => (
            <Text
              key={index}
              // A distance changes at every step, but a zone that is entered must be heard.
              aria-live={
                tone === 'zone' && index === 0 ? 'assertive' : undefined
              }
              numberOfLines={!verdict ? undefined : shown.length === 1 ? 2 : 1}
              maxFontSizeMultiplier={LARGEST_TEXT}
              style={[styles.line, warns && styles.warning, { color: ink }]}
            >
              {text}
            </Text>
          ))}
        </View>
        {!isNarrow && !hasButton && <Icon name="chevron-right" color={ink} />}
      </Touchable>
      {neighbour && <ChooseButton ground={neighbour} tone={tone} />}
      {remedy && <BannerButton {...remedy} tone={tone} />}
    </View>
  );
}

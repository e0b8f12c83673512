import { type ReactElement, useEffect, useState } from 'react';
import { Animated, BackHandler, Platform, Pressable, View } from 'react-native';
import { Icon, type IconName, Text, Touchable } from '../../../components/ui';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { LARGEST_TEXT, styles } from './styles';

export interface DialAction {
  label: string;
  icon: IconName;
  colour: string;
  onPress: () => void;
}

const OPENING_MS = 140;

/** Fills its parent, to dim the map while it is open. */
export function SpeedDial({
  actions,
}: {
  actions: DialAction[];
}): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const [openness] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(openness, {
      toValue: isOpen ? 1 : 0,
      duration: OPENING_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [isOpen, openness]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setOpen(false);
      return true;
    });
    return () => back.remove();
  }, [isOpen]);

  const rise = {
    transform: [
      {
        translateY: openness.interpolate({
          inputRange: [0, 1],
          outputRange: [24, 0],
        }),
      },
    ],
  };
  const turn = {
    transform: [
      {
        rotate: openness.interpolate({
          inputRange: [0, 1],
          outputRange: ['0deg', '45deg'],
        }),
      },
    ],
  };

  return (
    <View style={styles.dial}>
      {isOpen && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => setOpen(false)}
          style={styles.dialBackdrop}
        />
      )}
      <Touchable
        onDark
        aria-label={isOpen ? strings.map.closeActions : strings.map.actions}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.dialButton}
      >
        <Animated.View style={turn}>
          <Icon name="plus" size={32} color={colors.onDark} />
        </Animated.View>
      </Touchable>
      {isOpen &&
        actions.map(({ label, icon, colour, onPress }) => (
          <Animated.View key={label} style={rise}>
            <Touchable
              aria-label={label}
              onPress={() => {
                setOpen(false);
                onPress();
              }}
              style={styles.dialAction}
            >
              <Text
                variant="title"
                maxFontSizeMultiplier={LARGEST_TEXT}
                style={styles.shrink}
              >
                {label}
              </Text>
              <View style={[styles.dialIcon, { backgroundColor: colour }]}>
                <Icon name={icon} color={colors.onDark} />
              </View>
            </Touchable>
          </Animated.View>
        ))}
    </View>
  );
}

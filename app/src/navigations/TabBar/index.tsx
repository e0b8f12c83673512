import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Icon,
  TapShield,
  Text,
  Touchable,
  type IconName,
} from '../../components/ui';
import { useSession } from '../../context';
import { TAB_NAMES, type TabName } from '../../helpers/ui/navigation';
import { useKeyboardShown } from '../../hooks/ui/useKeyboardShown';
import { strings } from '../../i18n';
import { colors, sizes } from '../../theme';
import { entryOf } from '../screens';
import { styles } from './styles';

const icons: Record<TabName, [active: IconName, idle: IconName]> = {
  Calendar: ['calendar-month', 'calendar-month-outline'],
  Map: ['map', 'map-outline'],
  Competitions: ['trophy', 'trophy-outline'],
  Directory: ['phone', 'phone-outline'],
  More: ['dots-horizontal-circle', 'dots-horizontal-circle-outline'],
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const { can } = useSession();
  const keyboardShown = useKeyboardShown();
  const current = state.routes[state.index];
  const shown = current && getFocusedRouteNameFromRoute(current);
  const clearOfHomeBar = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  if (keyboardShown) return null;
  if (shown && entryOf(shown).hideTabBar)
    return <View style={[styles.spacer, clearOfHomeBar]} />;

  function press(index: number): void {
    const route = state.routes[index];
    if (!route) return;
    // The tab's stack listens, and returns to its first screen on a second tap.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, clearOfHomeBar]}>
      {/* The bar comes back where a form's Save was. */}
      <TapShield />
      <View role="tablist" style={styles.tabs}>
        {TAB_NAMES.map((tab, index) => {
          const selected = index === state.index;
          const locked = !can(entryOf(tab).access);
          const label = strings.common.tabs[tab];
          const color = selected ? colors.black : colors.muted;
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-label={locked ? strings.common.lockedLabel(label) : label}
              aria-selected={selected}
              onPress={() => press(index)}
              style={styles.tab}
            >
              <View style={[styles.iconPill, selected && styles.selectedPill]}>
                <Icon
                  name={icons[tab][selected ? 0 : 1]}
                  size={sizes.tabIcon}
                  color={color}
                />
                {locked && (
                  <View style={styles.lock}>
                    <Icon name="lock" size={11} color={colors.onDark} />
                  </View>
                )}
              </View>
              <Text
                variant="label"
                numberOfLines={1}
                maxFontSizeMultiplier={1.07}
                style={[styles.label, { color }]}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

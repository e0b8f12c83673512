import {
  createMaterialTopTabNavigator,
  type MaterialTopTabBarProps,
} from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles';

const Tabs = createMaterialTopTabNavigator();

function TabStrip({
  state,
  descriptors,
  navigation,
}: MaterialTopTabBarProps): ReactElement {
  return (
    <View style={styles.band}>
      <View role="tablist" style={styles.strip}>
        {state.routes.map((route, index) => {
          const selected = index === state.index;
          const title = descriptors[route.key]?.options.title;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={selected}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Text
                variant="label"
                centered
                tone={selected ? 'brand' : 'neutral'}
                maxFontSizeMultiplier={1.5}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export interface TopTab {
  /** Unique in the app, and part of the web address. */
  name: string;
  label: string;
  content: ReactElement;
}

export function TopTabs({ tabs }: { tabs: TopTab[] }): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabStrip {...props} />}
      backBehavior="none"
      screenOptions={{ lazy: true }}
    >
      {tabs.map(({ name, label, content }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }}>
          {() => content}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

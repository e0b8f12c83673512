import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { MenusContext, type Menus } from '../context/menus';
import { navigationRef, TAB_NAMES } from '../helpers/ui/navigation';
import { WelcomeScreen } from '../screens/accounts/WelcomeScreen';
import { navigationTheme } from '../theme/libraryThemes';
import { linking } from './linking';
import { features } from './routes';
import { accessOf } from './screens';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Root = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const noHeader = { headerShown: false };

const menuOf = (menu: keyof Menus): Menus[keyof Menus] =>
  features
    .flatMap((feature) => feature[menu] ?? [])
    .sort((first, second) => first.order - second.order)
    .map((entry) => ({ ...entry, access: accessOf(entry.screen) }));

const menus: Menus = {
  moreMenu: menuOf('moreMenu'),
  staffMenu: menuOf('staffMenu'),
};
const rootComponents = features.flatMap(
  (feature) => feature.rootComponents ?? [],
);

function FiveTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={noHeader}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES.map((tab) => (
        <Tabs.Screen key={tab} name={`${tab}Tab`}>
          {() => <TabStack tab={tab} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

export function Navigation({ firstRun }: { firstRun: boolean }): ReactElement {
  const [ready, setReady] = useState(false);
  return (
    <MenusContext value={menus}>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        linking={linking}
        onReady={() => setReady(true)}
      >
        <Root.Navigator
          initialRouteName={firstRun ? 'Welcome' : 'Tabs'}
          screenOptions={noHeader}
        >
          <Root.Screen name="Tabs" component={FiveTabs} />
          <Root.Screen name="Welcome" component={WelcomeScreen} />
        </Root.Navigator>
        {ready &&
          rootComponents.map((Component, index) => <Component key={index} />)}
      </NavigationContainer>
    </MenusContext>
  );
}

import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccessGate } from '../components/accounts/AccessGate';
import { Header } from '../components/ui';
import type { ScreenParams, TabName } from '../helpers/ui/navigation';
import { entryOf, screensOfTab } from './screens';

const Stack = createNativeStackNavigator<ScreenParams>();

function header({
  options,
  back,
  navigation,
}: NativeStackHeaderProps): ReactElement {
  const canGoBack = back !== undefined;
  const { title = '', headerTitle } = options;
  return (
    <Header
      title={title}
      titleControl={
        typeof headerTitle === 'function' && headerTitle({ children: title })
      }
      onBack={canGoBack ? navigation.goBack : undefined}
      actions={options.headerRight?.({ canGoBack })}
    />
  );
}

export function TabStack({ tab }: { tab: TabName }): ReactElement {
  // On its side, a phone has its camera at one edge, and Android its buttons at the other.
  const { left, right } = useSafeAreaInsets();
  const clearOfSides = { flex: 1, paddingLeft: left, paddingRight: right };
  return (
    <Stack.Navigator
      initialRouteName={tab}
      screenOptions={{ header }}
      screenLayout={({ route, children }) => (
        <View style={clearOfSides}>
          <AccessGate access={entryOf(route.name).access}>
            {children}
          </AccessGate>
        </View>
      )}
    >
      {screensOfTab(tab).map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          component={entryOf(name).component}
          options={{ title: entryOf(name).title }}
        />
      ))}
    </Stack.Navigator>
  );
}

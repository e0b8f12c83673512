import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { BackgroundSchedule } from '../components/background/BackgroundSchedule';
import { PushListener } from '../components/notifications/PushListener';
import { Prefetcher } from '../components/prefetch/Prefetcher';
import { GoneRecordOffer } from '../components/queue/GoneRecordOffer';
import { LostRecordsNotice } from '../components/queue/LostRecordsNotice';
import { navigationRef, TAB_NAMES } from '../helpers/ui/navigation';
import { ReopenInterruptedForm } from '../hooks/data/useDraft';
import { WelcomeScreen } from '../screens/accounts/WelcomeScreen';
import { navigationTheme } from '../theme/libraryThemes';
import { linking } from './linking';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Root = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const noHeader = { headerShown: false };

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
      {ready && (
        <>
          <Prefetcher />
          <ReopenInterruptedForm />
          <PushListener />
          <GoneRecordOffer />
          <LostRecordsNotice />
          <BackgroundSchedule />
        </>
      )}
    </NavigationContainer>
  );
}

import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { KitProvider } from './src/components/ui';
import { DataProvider } from './src/context';
import { Gate } from './src/navigations/Gate';
import { StorageProblemScreen } from './src/screens/StorageProblemScreen';

export function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <KitProvider>
        <DataProvider renderProblem={(problem, retry) => <StorageProblemScreen problem={problem} onRetry={retry} />}>
          <Gate />
        </DataProvider>
      </KitProvider>
    </SafeAreaProvider>
  );
}

import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { KitProvider } from './src/components/ui';
import { DataProvider } from './src/context';
import { runInBackground } from './src/context/backgroundRun';
import { defineBackgroundTask } from './src/helpers/background/backgroundTask';
import { keepFilesOutOfBackups } from './src/helpers/storage/backups';
import {
  reportCrash,
  startCrashReports,
} from './src/helpers/crashes/crashReports';
import { Gate } from './src/navigations/Gate';
import { ProblemScreen } from './src/screens/crashes/ProblemScreen';
import { CrashBoundary } from './src/screens/crashes/ProblemScreen/CrashBoundary';

startCrashReports();
keepFilesOutOfBackups().catch(reportCrash);
defineBackgroundTask(runInBackground);

export default function App(): ReactElement {
  return (
    <CrashBoundary>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <KitProvider>
          <DataProvider
            renderProblem={(problem, retry) => (
              <ProblemScreen problem={problem} onRetry={retry} />
            )}
          >
            <Gate />
          </DataProvider>
        </KitProvider>
      </SafeAreaProvider>
    </CrashBoundary>
  );
}

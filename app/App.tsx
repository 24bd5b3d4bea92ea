import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '@/components/design/Button';
import { Doorway } from '@/components/design/Doorway';
import { SheetHost } from '@/components/design/SheetHost';
import { session, startSession } from '@/lib/auth/session';
import { watchNetwork } from '@/lib/connection';
import { reportError, startCrashReports } from '@/lib/crash/reports';
import { watchRevocations } from '@/lib/push/registration';
import { settings, settingsProblem } from '@/lib/settings';
import { Entrance } from './Entrance';
import { forgetLink, holdLinks } from './link';

const problem = settingsProblem(settings, __DEV__);

function start(): (() => void) | undefined {
  if (problem) return undefined;
  startCrashReports(() => session.getState().userId);
  const stops = [watchNetwork(), startSession(), watchRevocations(), holdLinks()];
  return () => stops.forEach((stop) => stop());
}

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Doorway title="Something went wrong" text="Your saved and queued work is safe.">
      <Button label="Back to Programs" onPress={resetErrorBoundary} />
    </Doorway>
  );
}

export function App(): ReactNode {
  useEffect(() => start(), []);
  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <View className="flex-1 bg-page">
        <ErrorBoundary FallbackComponent={Crashed} onError={reportError} onReset={forgetLink}>
          {problem ? (
            <Doorway title="Readymile is not set up yet" text={`${problem} Then build the app again.`} />
          ) : (
            <SheetHost>
              <Entrance />
            </SheetHost>
          )}
        </ErrorBoundary>
      </View>
    </SafeAreaProvider>
  );
}

import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import type { Id } from '@domain/model';
import { useWorkspace, WorkspaceProvider } from '@/contexts/WorkspaceContext';
import { keepAppOffline } from '@/lib/offlineShell';
import { Navigator } from './Navigator';
import { WelcomeScreen } from './screens/WelcomeScreen';

// Keeping a copy of the app takes the line and the processor, which the first screen needs more.
const FIRST_SCREEN_MS = 1_000;

function Screens(): ReactNode {
  const lacksProfile = useStore(useWorkspace().reader.account, (account) => account?.profile === null);
  return lacksProfile ? <WelcomeScreen /> : <Navigator />;
}

export function SignedIn({ userId }: { userId: Id }): ReactNode {
  useEffect(() => {
    const timer = setTimeout(keepAppOffline, FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <WorkspaceProvider userId={userId}>
      <Screens />
    </WorkspaceProvider>
  );
}

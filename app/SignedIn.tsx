import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import type { Id } from '@domain/model';
import { useWorkspace, WorkspaceProvider } from '@/contexts/WorkspaceContext';
import { keepAppOffline } from '@/lib/offlineShell';
import { Navigator } from './Navigator';
import { WelcomeScreen } from './screens/WelcomeScreen';

function Screens(): ReactNode {
  const lacksProfile = useStore(useWorkspace().reader.account, (account) => account?.profile === null);
  return lacksProfile ? <WelcomeScreen /> : <Navigator />;
}

export function SignedIn({ userId }: { userId: Id }): ReactNode {
  useEffect(() => keepAppOffline(), []);
  return (
    <WorkspaceProvider userId={userId}>
      <Screens />
    </WorkspaceProvider>
  );
}

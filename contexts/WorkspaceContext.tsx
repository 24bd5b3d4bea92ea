import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import type { Id } from '@domain/model';
import { openWorkspace, type Workspace } from '@/lib/workspace';

const WorkspaceContext = createContext<Workspace | null>(null);

export function WorkspaceProvider({ userId, children }: { userId: Id; children: ReactNode }): ReactNode {
  const [opened, setOpened] = useState<Workspace | { error: unknown } | null>(null);

  useEffect(() => {
    const opening = openWorkspace(userId).catch((error: unknown) => ({ error }));
    void opening.then(setOpened);
    return () => void opening.then((workspace) => 'close' in workspace && workspace.close());
  }, [userId]);

  if (!opened) return null;
  if ('error' in opened) throw opened.error;
  return (
    <WorkspaceContext value={opened}>
      <QueryClientProvider client={opened.reader.queries}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace needs a signed-in account');
  return workspace;
}

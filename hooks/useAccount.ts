import { useStore } from 'zustand';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Account } from '@/lib/reads/envelope';

export const useAccount = (): Account | undefined => useStore(useWorkspace().reader.account);

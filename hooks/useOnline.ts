import { useStore } from 'zustand';
import { connection } from '@/lib/connection';

export const useOnline = (): boolean => useStore(connection, (state) => state.online);

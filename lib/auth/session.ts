import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AuthChangeEvent, Session } from '@supabase/supabase-js';
import { createStore } from 'zustand/vanilla';
import type { Id } from '@domain/model';
import { onReconnect, whileOnline } from '../connection';
import { Failure } from '../failure';
import { removeOutgoing } from '../output/outgoingFile';
import { folderPrefix, removeUnder, writeEssential } from '../storage/disk';
import { onOtherTabWrite } from '../storage/tabs';
import { stopAwaitingCode } from './awaitedCode';
import { type AuthClient, createAuthClient } from './client';
import { SESSION_KEY, USER_KEY } from './keys';

const SIGN_OUT_WAIT_MS = 1_000;

/** `userId` is undefined until the disk has been read. */
export const session = createStore<{ userId: Id | null | undefined; expired: boolean }>(() => ({
  userId: undefined,
  expired: false,
}));

let client: AuthClient | undefined;
let leaving = false;

export const auth = (): AuthClient['auth'] => (client ??= createAuthClient(onAuthChange)).auth;

function renewClient(): void {
  client?.retire();
  client = createAuthClient(onAuthChange);
}

/** The server ended the sign-in. The queue and the drafts wait for the same account's return. */
function expire(): void {
  const { userId } = session.getState();
  if (!userId || leaving) return;
  session.setState({ userId: null, expired: true });
  void AsyncStorage.removeItem(USER_KEY);
  void removeUnder(AsyncStorage, folderPrefix(userId, 'cache'));
}

function onAuthChange(event: AuthChangeEvent, current: Session | null): void {
  if (event === 'SIGNED_OUT') expire();
  if (leaving || !current || current.user.id === session.getState().userId) return;
  session.setState({ userId: current.user.id, expired: false });
  void writeEssential(AsyncStorage, USER_KEY, current.user.id);
  void stopAwaitingCode();
}

const recallUser = async (): Promise<void> => session.setState({ userId: await AsyncStorage.getItem(USER_KEY) });

export function startSession(): () => void {
  void recallUser().then(auth);
  const stops = [onReconnect(() => client?.stalled && renewClient()), onOtherTabWrite(USER_KEY, recallUser)];
  return () => {
    stops.forEach((stop) => stop());
    client?.retire();
    client = undefined;
  };
}

/** A token that is valid now and belongs to this user. Nothing is sent or cached without one. */
export async function liveToken(userId: Id): Promise<string> {
  const { data, error } = await whileOnline(() => auth().getSession());
  if (session.getState().userId !== userId) throw new Failure('signed-out');
  if (data.session?.user.id === userId) return data.session.access_token;
  if (!data.session && !error) expire();
  throw new Failure('signed-out');
}

/** Signs this device out, with or without a connection, and wipes the account's cache, drafts and queue. */
export async function endSession(userId: Id): Promise<void> {
  leaving = true;
  session.setState({ userId: undefined });
  try {
    await removeUnder(AsyncStorage, folderPrefix(userId));
    removeOutgoing();
    const revoking = whileOnline(() => auth().signOut({ scope: 'local' })).catch(() => {});
    await Promise.race([revoking, new Promise((resolve) => setTimeout(resolve, SIGN_OUT_WAIT_MS))]);
  } finally {
    client?.retire();
    await AsyncStorage.multiRemove([SESSION_KEY, USER_KEY]);
    renewClient();
    leaving = false;
    session.setState({ userId: null, expired: false });
  }
}

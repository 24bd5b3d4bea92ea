// People leave the app to fetch their code, and a phone may end it or reload the page meanwhile.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';
import { parseStored } from '../storage/parseStored';

const KEY = 'readymile:awaited-code';
const CODE_LIFE_MS = 15 * 60_000;

const awaitedSchema = z.object({ email: z.string(), until: z.number() });

/** On a full disk the code can still be entered, only not after a restart. */
export const awaitCode = (email: string): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify({ email, until: Date.now() + CODE_LIFE_MS })).catch(() => {});

export const stopAwaitingCode = (): Promise<void> => AsyncStorage.removeItem(KEY);

/** The address whose code this device still waits for, or null. */
export async function awaitedAddress(): Promise<string | null> {
  const awaited = parseStored(awaitedSchema, (await AsyncStorage.getItem(KEY)) ?? 'null');
  if (awaited && awaited.until > Date.now()) return awaited.email;
  await stopAwaitingCode();
  return null;
}

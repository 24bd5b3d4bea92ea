import { setStringAsync } from 'expo-clipboard';
import { toast } from './toast';

/** Says so itself when it fails. */
export async function copied(text: string): Promise<boolean> {
  const done = await setStringAsync(text);
  if (!done) toast('Copying is blocked here. Select the message instead.', 'bad');
  return done;
}

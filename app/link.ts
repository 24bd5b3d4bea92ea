// The address that the navigator opens on. It survives a sign-in, but not a sign-out or a crash.
import { Linking, Platform } from 'react-native';
import { closeAllSheets } from '@/components/design/openSheets';
import { session } from '@/lib/auth/session';

// Undefined while the link that started the app still stands.
let held: string | null | undefined;

export const openingLink = async (): Promise<string | null> => (held === undefined ? Linking.getInitialURL() : held);

export function forgetLink(): void {
  held = null;
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
}

export function holdLinks(): () => void {
  const links = Linking.addEventListener('url', ({ url }) => {
    closeAllSheets();
    // Once signed in, the navigator hears links itself.
    if (!session.getState().userId) held = url;
  });
  const unsubscribe = session.subscribe((now, before) => before.userId && now.userId === undefined && forgetLink());
  return () => {
    links.remove();
    unsubscribe();
    // Android can start the app again, from another link, without loading its code again.
    held = undefined;
  };
}

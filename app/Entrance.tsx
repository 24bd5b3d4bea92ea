import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Brand } from '@/components/design/Brand';
import { usePart } from '@/hooks/usePart';
import { session } from '@/lib/auth/session';
import { SignInScreen } from './screens/SignInScreen';

const loadSignedIn = (): Promise<typeof import('./SignedIn')> => import('./SignedIn');

/** Shows Sign-in or the signed-in app. The web loads the latter only when it is needed. */
export function Entrance(): ReactNode {
  const { userId, expired } = useStore(session);
  const loaded = usePart(userId ? loadSignedIn : null);

  if (userId === null) return <SignInScreen expired={expired} />;
  if (userId && loaded) return <loaded.SignedIn key={userId} userId={userId} />;
  return (
    <View role="progressbar" aria-label="Loading" className="flex-1 items-center justify-center">
      <Brand size={72} />
    </View>
  );
}

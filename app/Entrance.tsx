import { type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Brand } from '@/components/common/Brand';
import { session } from '@/lib/auth/session';
import { SignInScreen } from './screens/SignInScreen';

/** Shows Sign-in or the signed-in app. The web loads the latter only when it is needed. */
export function Entrance(): ReactNode {
  const { userId, expired } = useStore(session);
  const { showBoundary } = useErrorBoundary();
  const [loaded, setLoaded] = useState<typeof import('./SignedIn')>();

  // Not React.lazy: React holds a Suspense fallback on screen for 300 ms.
  useEffect(() => {
    if (userId) import('./SignedIn').then(setLoaded, showBoundary);
  }, [userId, showBoundary]);

  if (userId === null) return <SignInScreen expired={expired} />;
  if (userId && loaded) return <loaded.SignedIn key={userId} userId={userId} />;
  return (
    <View role="progressbar" aria-label="Loading" className="flex-1 items-center justify-center">
      <Brand size={72} />
    </View>
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** Whether the screen is in front. It turns false without hurry, so that the next screen is drawn first. */
export function useIsShown(): boolean {
  const [shown, setShown] = useState(true);
  useFocusEffect(
    useCallback(() => {
      setShown(true);
      return () => startTransition(() => setShown(false));
    }, []),
  );
  return shown;
}

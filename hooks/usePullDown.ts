import { useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

const FAR_ENOUGH = 80;

/** Follows a finger that drags `grip` down, and calls `onPulled` when it lets go far enough below. */
export function usePullDown(onPulled: () => void): { distance: number; grip: GestureResponderHandlers } {
  const [distance, setDistance] = useState(0);
  const startY = useRef(0);
  const pulled = ({ nativeEvent }: GestureResponderEvent): number => Math.max(0, nativeEvent.pageY - startY.current);

  return {
    distance,
    grip: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }) => void (startY.current = nativeEvent.pageY),
      onResponderMove: (event) => setDistance(pulled(event)),
      onResponderTerminate: () => setDistance(0),
      onResponderRelease(event) {
        setDistance(0);
        if (pulled(event) >= FAR_ENOUGH) onPulled();
      },
    },
  };
}

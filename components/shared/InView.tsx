import { createContext, type ReactNode, use, useRef } from 'react';
import { View } from 'react-native';

/** Scrolls the surrounding Body to one of its views. */
export const Reveal = createContext((_view: View): void => {});

/** What the screen was opened for. When it appears, the screen scrolls just far enough to show it. */
export function InView({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  const reveal = use(Reveal);
  const view = useRef<View>(null);
  const wanted = useRef(when);

  function onLayout(): void {
    if (wanted.current && view.current) reveal(view.current);
    wanted.current = false;
  }

  return (
    <View ref={view} onLayout={when ? onLayout : undefined} className="gap-3">
      {children}
    </View>
  );
}

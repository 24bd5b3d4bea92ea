import { createContext, type ReactNode, use, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import type { Id } from '@domain/model';

/** Scrolls the surrounding Body to one of its views. */
export const Reveal = createContext((_view: View): void => {});

type Props = {
  /** What it shows, while that is what the screen was opened for. */
  wanted: Id | false;
  className?: string;
  children: ReactNode;
};

/** The screen scrolls just far enough to show this, and never past its top. */
export function InView({ wanted, ...props }: Props): ReactNode {
  const reveal = use(Reveal);
  const view = useRef<View>(null);
  const show = useEffectEvent(() => view.current && reveal(view.current));

  useEffect(() => {
    if (!wanted) return;
    const frame = requestAnimationFrame(() => show());
    return () => cancelAnimationFrame(frame);
  }, [wanted]);

  return <View ref={view} collapsable={false} {...props} />;
}

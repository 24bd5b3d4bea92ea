import { type Route, useNavigationState } from '@react-navigation/native';
import { type ReactNode, useDeferredValue } from 'react';
import { Platform } from 'react-native';
import { Covered } from '@/components/design/Covered';
import { currentTabIndex } from './MainTabs';

type Props = { route: Route<string, { id?: string } | undefined>; children: ReactNode };

export function ScreenSlot({ route, children }: Props): ReactNode {
  // The web keeps earlier tabs in the stack for the browser's Back. They are drawn again when it leads there.
  const inEarlierTab = useNavigationState(
    ({ routes }) =>
      Platform.OS === 'web' && routes.slice(0, currentTabIndex(routes)).some(({ key }) => key === route.key),
  );
  // Taking them down waits until the new tab is drawn.
  const isAway = useDeferredValue(inEarlierTab) && inEarlierTab;
  // The navigator reuses a route for another item of its kind, and nothing of one item may carry over to the next.
  return !isAway && <Covered key={route.params?.id}>{children}</Covered>;
}

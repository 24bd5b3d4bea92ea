import type { NavigationHelpers, NavigationState, ParamListBase } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeAllSheets } from '@/components/design/openSheets';
import { DETAIL_ROUTES } from '@/constants/routes';
import { useLayout } from '@/hooks/useLayout';
import { usePush } from '@/hooks/usePush';
import { MainTabs } from './MainTabs';

// On a phone these keep the bottom edge for their own actions.
const WITHOUT_TABS = ['Assertion', 'Deliverable', 'Decision', 'ImportChecklist', 'ImportPlan'];

type Props = { state: NavigationState; navigation: NavigationHelpers<ParamListBase>; children: ReactNode };

/** What surrounds the screens: safe areas, the keyboard, and the tabs or the sidebar. */
export function Shell({ state, navigation, children }: Props): ReactNode {
  const { sidebar } = useLayout();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const route = state.routes[state.index];

  // No sheet stays over another screen, whatever leads there: the browser's Forward, say.
  useLayoutEffect(() => closeAllSheets, [route?.key]);

  usePush(({ item_type, item_id }) => {
    closeAllSheets();
    navigation.navigate(DETAIL_ROUTES[item_type], { id: item_id });
  });

  // On the web a tab is a page like any other, which the browser's Back leaves again.
  const openTab = (name: string): void =>
    Platform.OS === 'web' ? navigation.navigate(name) : navigation.reset({ routes: [{ name }] });
  const tabs = <MainTabs routes={state.routes} onPick={openTab} />;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className={`flex-1 bg-card ${sidebar ? 'flex-row' : ''}`}
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        {sidebar && tabs}
        <View role="main" className="flex-1">
          {children}
        </View>
        {!sidebar && !WITHOUT_TABS.includes(route?.name ?? '') && tabs}
      </View>
    </KeyboardAvoidingView>
  );
}

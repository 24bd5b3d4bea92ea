import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Header, type HeaderProps } from '@/components/design/Header';
import { IconButton } from '@/components/design/IconButton';
import { useAction } from '@/hooks/useAction';
import { leave, type Place, useGo } from '@/hooks/useGo';
import type { Read } from '@/hooks/useRead';
import { SyncBanner } from './sync/SyncBanner';

type Props = Omit<HeaderProps, 'onBack'> & {
  read: Read<unknown>;
  /** Where Back leads when nothing lies behind. A tab's own screen has none. */
  parent?: Place;
  children: ReactNode;
};

/** The frame of every screen: its header, and how fresh its data is. */
export function Screen({ read, parent, actions, children, ...header }: Props): ReactNode {
  const go = useGo();
  const refreshing = useAction();
  const allActions = (
    <>
      {actions}
      {Platform.OS === 'web' && (
        <IconButton
          label="Refresh"
          icon="refresh"
          busy={refreshing.busy}
          onPress={() => refreshing.start(read.refresh)}
        />
      )}
    </>
  );
  return (
    <View className="flex-1 bg-page">
      <Header {...header} actions={allActions} onBack={parent && (() => leave(go, parent))} />
      <SyncBanner read={read} />
      {children}
    </View>
  );
}

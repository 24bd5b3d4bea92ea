import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/useLayout';
import { IconButton } from './IconButton';
import { useIsTopmost, useOpenSheet } from './openSheets';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

type Props = { title: string; onClose(): void; footer?: ReactNode; children: ReactNode };

/** A bottom sheet on a phone and a dialog on a wide screen. It is open while it is rendered. */
export function Sheet({ title, onClose, footer, children }: Props): ReactNode {
  const { sidebar: wide } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const id = useOpenSheet();
  const covered = !useIsTopmost(id);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // The phones hide a covered sheet from screen readers themselves.
      aria-hidden={Platform.OS === 'web' && covered}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={`flex-1 items-center ${wide ? 'justify-center pb-6' : 'justify-end'}`}
          style={{ paddingTop: top + 24 }}
        >
          <View
            className={`z-10 w-full max-w-xl shrink border border-line bg-card ${wide ? 'rounded-3xl' : 'rounded-t-3xl border-b-0'}`}
            style={{ paddingBottom: wide ? 8 : bottom }}
          >
            <View className="flex-row items-center gap-2 pl-5 pr-3 pt-4">
              <Text kind="header" level={2} className="flex-1">
                {title}
              </Text>
              <IconButton bare label="Close" icon="times" onPress={onClose} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-5 pb-4 pt-2"
            >
              {children}
            </ScrollView>
            {footer && <View className="gap-2 px-5 pb-4 pt-2">{footer}</View>}
          </View>
          <Pressable
            aria-hidden
            tabIndex={-1}
            accessible={false}
            onPress={onClose}
            className="absolute inset-0 bg-scrim/60"
          />
        </View>
      </KeyboardAvoidingView>
      <ToastHost sheetId={id} />
    </Modal>
  );
}

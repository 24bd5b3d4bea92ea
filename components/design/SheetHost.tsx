import { FiberProvider } from 'its-fine';
import { type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, View } from 'react-native';
import { useSettling } from '@/hooks/useSettling';
import { closeTopSheet, useOpenSheets } from './openSheets';
import { returnFocus, watchEscape } from './sheetFocus';
import { ToastHost } from './ToastHost';

/** Takes the second half of a double tap that closed the last sheet. */
function Afterglow(): ReactNode {
  return useSettling() && <View collapsable={false} className="absolute inset-0 web:select-none" />;
}

function Layers(): ReactNode {
  const { sheets } = useOpenSheets();
  // iOS cannot present the Modal while it is still dismissing it, so the next sheet waits for that to end.
  const [onIos, setOnIos] = useState<'absent' | 'presented' | 'leaving'>('absent');
  if (onIos === 'presented' && sheets.length === 0) setOnIos('leaving');
  const visible = sheets.length > 0 && onIos !== 'leaving';

  const [wasVisible, setWasVisible] = useState(false);
  if (visible && !wasVisible) setWasVisible(true);

  useEffect(() => (visible ? watchEscape(closeTopSheet) : undefined), [visible]);

  function dismissed(): void {
    setOnIos('absent');
    returnFocus();
  }

  return (
    <>
      <Modal
        visible={visible}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
        aria-label={sheets.at(-1)?.title}
        animationType={Platform.OS === 'web' ? 'none' : 'fade'}
        onRequestClose={Platform.OS === 'web' ? undefined : closeTopSheet}
        onShow={() => Platform.OS === 'ios' && setOnIos('presented')}
        onDismiss={dismissed}
      >
        {visible && (
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <View className="flex-1">{sheets.map(({ layer }) => layer)}</View>
            <ToastHost />
          </KeyboardAvoidingView>
        )}
      </Modal>
      {!visible && wasVisible && <Afterglow />}
      {!visible && <ToastHost />}
    </>
  );
}

/**
 * Draws the sheets of all its children as layers of one Modal, and the toast over them.
 * iOS loses track of several Modals that close together or replace each other.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <FiberProvider>
      {children}
      <Layers />
    </FiberProvider>
  );
}

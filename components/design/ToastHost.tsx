import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { toasts } from '@/lib/toast';
import { Icon } from './Icon';
import { Text } from './Text';
import { OUTLINE } from './tones';

const ICONS = { good: 'check-circle', bad: 'exclamation-circle', info: 'clock-o' } as const;

export function ToastHost(): ReactNode {
  const { toast } = useStore(toasts);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    // iOS has no live regions.
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  return (
    <View
      role="status"
      aria-live="polite"
      className="absolute inset-x-4 items-center"
      style={{ top: top + 12, pointerEvents: 'none' }}
    >
      {toast && (
        <View className="max-w-full rounded-xl bg-card">
          <View className={`flex-row items-center gap-3 rounded-xl border px-4 py-3 ${OUTLINE[toast.tone]}`}>
            <Icon name={ICONS[toast.tone]} color={toast.tone} size={16} />
            <Text kind="strong" className="shrink">
              {toast.text}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

import { type ReactNode, useEffect, useRef } from 'react';
import { Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/useLayout';
import { usePullDown } from '@/hooks/usePullDown';
import { useSettling } from '@/hooks/useSettling';
import { IconButton } from './IconButton';
import { useOpenSheets } from './openSheets';
import { ReadOnly } from './ReadOnly';
import { Settling } from './Settling';
import { focusLayer } from './sheetFocus';
import { Text } from './Text';

export type SheetProps = { title: string; onClose(): void; footer?: ReactNode; children: ReactNode };

/** One sheet as it is drawn: a panel over a scrim. */
export function SheetLayer({ id, title, onClose, footer, children }: SheetProps & { id: string }): ReactNode {
  const { sidebar: wide } = useLayout();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const covered = useOpenSheets(({ sheets }) => sheets.at(-1)?.id !== id);
  const settling = useSettling(covered) || covered;
  const { distance, grip } = usePullDown(onClose);
  const panel = useRef<View>(null);
  const heading = useRef<View>(null);

  // Once more after settling, as a disabled button cannot take the focus back.
  useEffect(() => {
    if (!covered && panel.current && heading.current) focusLayer(panel.current, heading.current);
  }, [covered, settling]);

  return (
    <View
      collapsable={false}
      aria-hidden={covered}
      {...(Platform.OS === 'web' ? { inert: covered } : { onAccessibilityEscape: onClose })}
      className={`absolute inset-0 items-center ${wide ? 'justify-center pb-6' : 'justify-end'}`}
      style={{ paddingTop: top + 24, paddingLeft: left, paddingRight: right }}
    >
      <View
        ref={panel}
        tabIndex={-1}
        className={`z-10 w-full max-w-xl shrink border border-line bg-card web:!outline-none ${wide ? 'rounded-3xl' : 'rounded-t-3xl border-b-0'}`}
        style={{ paddingBottom: wide ? 8 : bottom, transform: [{ translateY: distance }] }}
      >
        <View>
          <View {...(!wide && grip)} className={wide ? 'pt-4' : 'pt-3 web:touch-none web:select-none'}>
            {!wide && <View className="h-1.5 w-12 self-center rounded-full bg-line" />}
            <View ref={heading} accessible className="min-h-11 justify-center pl-5 pr-16">
              <Text kind="header" level={2}>
                {title}
              </Text>
            </View>
          </View>
          <View className="absolute right-3 top-4">
            <IconButton bare label="Close" icon="times" onPress={onClose} />
          </View>
        </View>
        <Settling value={settling}>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5 pb-4 pt-2">
            {children}
          </ScrollView>
          <ReadOnly value={false}>{footer && <View className="gap-2 px-5 pb-4 pt-2">{footer}</View>}</ReadOnly>
        </Settling>
      </View>
      <Pressable
        aria-hidden
        tabIndex={-1}
        accessible={false}
        onPress={onClose}
        className="absolute inset-0 bg-scrim/60"
      />
      {/* Takes the stray tap that would land on a row, on Close or on the scrim. */}
      {settling && <View collapsable={false} className="absolute inset-0 z-20 web:select-none" />}
    </View>
  );
}

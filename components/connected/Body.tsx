import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import {
  FlatList,
  type FlatListProps,
  Platform,
  RefreshControl,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';
import { Text } from '@/components/design/Text';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import { useAction } from '@/hooks/useAction';
import { usePalette } from '@/hooks/usePalette';
import type { Read } from '@/hooks/useRead';
import type { ReadKey } from '@/lib/reads/catalog';
import { Reveal } from './InView';

const PADDING = 16;
const ROWS_ON_A_PHONE = 5;
const AT_REST = { itemVisiblePercentThreshold: 50, minimumViewTime: 150 };

type Refreshable = Pick<Read<unknown>, 'refresh'>;

function useScrolling(read: Refreshable, wide = false): ScrollViewProps {
  const { busy, start } = useAction();
  const { accent } = usePalette();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { width: '100%', maxWidth: wide ? 1152 : 768, alignSelf: 'center', padding: PADDING },
    // The web has a button in the header instead.
    refreshControl:
      Platform.OS === 'web' ? undefined : (
        <RefreshControl refreshing={busy} onRefresh={() => start(read.refresh)} tintColor={accent} />
      ),
  };
}

type BodyProps = {
  read: Refreshable;
  wide?: boolean;
  /** What the screen is about. With another, it starts again from the top. */
  subject?: string;
  children: ReactNode;
};

/** The scrolling part of a screen. */
export function Body({ read, wide, subject, children }: BodyProps): ReactNode {
  const frame = useRef<View>(null);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shownSubject = useRef(subject);

  useLayoutEffect(() => {
    if (shownSubject.current !== subject) scroller.current?.scrollTo({ y: 0, animated: false });
    shownSubject.current = subject;
  }, [subject]);

  function reveal(view: View): void {
    if (!content.current) return;
    view.measureLayout(content.current, (_left, top, _width, height) =>
      frame.current?.measure((_x, _y, _frameWidth, room) => {
        const y = Math.min(top, top + height + 2 * PADDING - room);
        if (y > 0) scroller.current?.scrollTo({ y, animated: false });
      }),
    );
  }

  return (
    <View ref={frame} collapsable={false} className="flex-1">
      <ScrollView ref={scroller} {...useScrolling(read, wide)}>
        <View ref={content} collapsable={false} className="gap-3">
          <Reveal value={reveal}>{children}</Reveal>
        </View>
      </ScrollView>
    </View>
  );
}

type ListProps<Row> = {
  read: Refreshable;
  rows: Row[];
  above?: ReactElement;
  empty?: ReactElement;
  below?: ReactElement;
  /** The rows that stand after the others, under a heading. */
  later?: { title: string; has(row: NoInfer<Row>): boolean };
  onEnd?(): void;
  /** The read behind a row. It is loaded while the row is in view. */
  opens?(row: NoInfer<Row>): ReadKey;
  children(row: Row): ReactElement;
};

/** The scrolling part of a screen whose list can be long. Only the rows in view are drawn. */
export function ListBody<Row extends { id: string }>({
  read,
  rows,
  above,
  empty,
  below,
  later,
  onEnd,
  opens,
  children,
}: ListProps<Row>): ReactNode {
  const { lookAhead } = useWorkspace();
  // The list allows no other listener than its first.
  const [onInView] = useState<FlatListProps<Row>['onViewableItemsChanged']>(
    () =>
      opens &&
      (({ viewableItems }: { viewableItems: { item: Row }[] }): void =>
        lookAhead(viewableItems.map(({ item }) => opens(item)))),
  );
  const last = rows.filter((row) => later?.has(row));
  return (
    <FlatList
      {...useScrolling(read)}
      data={[...rows.filter((row) => !later?.has(row)), ...last]}
      // Inside the cell, because the list does not count a gap between cells when it places them.
      renderItem={({ item }) => (
        <View className="pb-3">
          {item === last[0] && (
            <Text kind="caption" level={2} className="px-1 pb-3 pt-2">
              {later?.title}
            </Text>
          )}
          {children(item)}
        </View>
      )}
      initialNumToRender={ROWS_ON_A_PHONE}
      windowSize={5}
      viewabilityConfig={AT_REST}
      onViewableItemsChanged={onInView}
      ListHeaderComponent={above}
      ListHeaderComponentStyle={{ paddingBottom: 12 }}
      ListEmptyComponent={empty}
      ListFooterComponent={below}
      onEndReached={onEnd}
    />
  );
}

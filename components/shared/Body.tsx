import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, Platform, RefreshControl, ScrollView, type ScrollViewProps, View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { usePalette } from '@/hooks/usePalette';
import type { Read } from '@/hooks/useRead';

type Refreshable = Pick<Read<unknown>, 'refresh'>;

function useScrolling(read: Refreshable, wide = false): ScrollViewProps {
  const { busy, start } = useAction();
  const { accent } = usePalette();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { width: '100%', maxWidth: wide ? 1152 : 768, alignSelf: 'center', padding: 16 },
    // The web has a button in the header instead.
    refreshControl:
      Platform.OS === 'web' ? undefined : (
        <RefreshControl refreshing={busy} onRefresh={() => start(read.refresh)} tintColor={accent} />
      ),
  };
}

type BodyProps = { read: Refreshable; wide?: boolean; ref?: Ref<ScrollView>; children: ReactNode };

/** The scrolling part of a screen. */
export function Body({ read, wide, ref, children }: BodyProps): ReactNode {
  return (
    <ScrollView ref={ref} {...useScrolling(read, wide)}>
      <View className="gap-3">{children}</View>
    </ScrollView>
  );
}

type ListProps<Row> = {
  read: Refreshable;
  rows: Row[];
  above?: ReactElement;
  empty?: ReactElement;
  below?: ReactElement;
  onEnd?(): void;
  children(row: Row): ReactElement;
};

/** The scrolling part of a screen whose list can be long. Only the rows in view are drawn. */
export function ListBody<Row extends { id: string }>({
  read,
  rows,
  above,
  empty,
  below,
  onEnd,
  children,
}: ListProps<Row>): ReactNode {
  return (
    <FlatList
      {...useScrolling(read)}
      data={rows}
      // Inside the cell, because the list does not count a gap between cells when it places them.
      renderItem={({ item }) => <View className="pb-3">{children(item)}</View>}
      windowSize={5}
      ListHeaderComponent={above}
      ListHeaderComponentStyle={{ paddingBottom: 12 }}
      ListEmptyComponent={empty}
      ListFooterComponent={below}
      onEndReached={onEnd}
    />
  );
}

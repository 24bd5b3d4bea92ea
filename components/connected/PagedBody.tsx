import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/design/Button';
import { Text } from '@/components/design/Text';
import type { Rows } from '@/hooks/useRows';
import { messageFor } from '@/lib/failure';
import { ListBody } from './Body';

export function MoreButton({
  list,
  label,
}: {
  list: Omit<Rows<unknown>, 'rows' | 'people'>;
  label: string;
}): ReactNode {
  if (!list.hasMore) return null;
  return (
    <>
      {list.error && (
        <Text kind="small" className="text-center">
          {messageFor(list.error)}
        </Text>
      )}
      <Button kind="quiet" label={label} busy={list.fetching} onPress={list.loadMore} />
    </>
  );
}

type Props<Row extends { id: string }> = Omit<ComponentProps<typeof ListBody<Row>>, 'rows'> & { list: Rows<Row> };

/** A list that asks for its next page as its end comes into view. */
export function PagedBody<Row extends { id: string }>({ list, ...props }: Props<Row>): ReactNode {
  const onEnd = list.hasMore && !list.error && !list.fetching ? list.loadMore : undefined;
  return <ListBody {...props} rows={list.rows} onEnd={onEnd} below={<MoreButton list={list} label="Show more" />} />;
}

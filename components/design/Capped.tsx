import { type ReactNode, useState } from 'react';
import { Button } from './Button';

const STEP = 25;

type Props<Item> = {
  items: readonly Item[];
  first: number;
  noun: string;
  children(item: Item, index: number): ReactNode;
};

/** Shows the first few of a list that can be long, and the rest on request. */
export function Capped<Item>({ items, first, noun, children }: Props<Item>): ReactNode {
  const [limit, setLimit] = useState(first);
  // A button would take as much room as the one row that it hides.
  const shown = items.length <= limit + 1 ? items : items.slice(0, limit);
  const left = items.length - shown.length;
  return (
    <>
      {shown.map(children)}
      {left > 0 && <Button kind="quiet" label={`Show more ${noun} (${left})`} onPress={() => setLimit(limit + STEP)} />}
    </>
  );
}

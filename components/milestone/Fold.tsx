import { type ComponentProps, type ReactNode, useState } from 'react';
import { Row } from '@/components/design/Row';
import { Wrap } from '@/components/design/Wrap';

/** `action` is a button beside the row. */
type Props = Pick<ComponentProps<typeof Row>, 'title' | 'detail' | 'leading'> & {
  action?: ReactNode;
  children: ReactNode;
};

/** A row that sums something up, and unfolds to show it. */
export function Fold({ action, children, ...row }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Wrap className="gap-x-3">
        <Row {...row} expanded={open} onPress={() => setOpen(!open)} className="shrink grow basis-[9rem]" />
        {action}
      </Wrap>
      {open && children}
    </>
  );
}

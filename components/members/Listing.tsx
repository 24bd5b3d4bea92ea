import type { ComponentProps, ReactNode } from 'react';
import { Callout } from '@/components/design/Callout';
import { Capped } from '@/components/design/Capped';
import { Row } from '@/components/design/Row';
import type { IconName } from '@/constants/states';
import { formatNumber } from '@/lib/format';

type Props = Pick<ComponentProps<typeof Callout>, 'tone' | 'text'> & {
  title: string;
  icon: IconName;
  rows: { title: string; detail?: string }[];
};

/** The rows of a preview that share one fate. Without any, it is not shown. */
export function Listing({ title, icon, rows, ...callout }: Props): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Callout {...callout} heading={{ title: `${title} (${formatNumber(rows.length)})`, icon }}>
      <Capped items={rows} first={4} noun="of these">
        {(row, index) => <Row key={index} light {...row} />}
      </Capped>
    </Callout>
  );
}

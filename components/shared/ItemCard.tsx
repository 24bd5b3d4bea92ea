import type { ReactNode } from 'react';
import { CARD } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Row';
import type { Look } from '@/constants/states';

type Props = {
  title: string;
  detail: string;
  chips: (Look | false | null | undefined)[];
  leading?: ReactNode;
  onPress?(): void;
};

/** One item of a screen that is a list. */
export function ItemCard({ chips, ...row }: Props): ReactNode {
  const shown = chips.filter((chip) => !!chip);
  return (
    <Row
      {...row}
      className={`px-4 py-3 ${CARD}`}
      spoken={shown.map((chip) => chip.label).join(', ')}
      trailing={shown.length > 0 && shown.map((chip) => <Chip key={chip.label} {...chip} />)}
    />
  );
}

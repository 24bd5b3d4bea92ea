import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StateChip } from '@/components/design/Chip';
import { LinkedText } from '@/components/design/LinkedText';
import { Text } from '@/components/design/Text';
import { Wrap } from '@/components/design/Wrap';
import { formatTime, joined } from '@/lib/format';
import type { SeatRow } from '@/lib/reads/seats';

type Props = {
  holder: string;
  seat: Pick<SeatRow, 'value' | 'comment' | 'updated_at' | 'queued'>;
  changed?: boolean;
  unconfirmed?: boolean;
  /** Stands in for the rating's chip. */
  control?: ReactNode;
  children?: ReactNode;
};

/** One person's rating, with its time and comment. */
export function RatingLine({ holder, seat, changed, unconfirmed, control, children }: Props): ReactNode {
  return (
    <View className="gap-1">
      <Wrap>
        <Text kind="small" className="shrink grow basis-[6rem]">
          {joined(holder, seat.updated_at && formatTime(seat.updated_at))}
        </Text>
        {seat.queued && <StateChip state="Queued" />}
        {control ?? <StateChip state={seat.value ?? 'Unrated'} />}
      </Wrap>
      {seat.comment && <LinkedText selectable>{seat.comment}</LinkedText>}
      {(changed || unconfirmed) && (
        <Wrap>
          {changed && <StateChip state="ChangedSinceRated" />}
          {unconfirmed && <StateChip state="ToConfirm" />}
        </Wrap>
      )}
      {children}
    </View>
  );
}

import type { ReactNode } from 'react';
import type { SetAside } from '@domain/model';
import { Callout } from '@/components/design/Callout';
import { Capped } from '@/components/design/Capped';
import { LinkedText } from '@/components/design/LinkedText';
import { Row } from '@/components/design/Row';
import { SET_ASIDE_NOUNS } from '@/constants/states';
import { isolate } from '@/lib/bidi';
import { answerInWords } from '@/lib/consentWords';
import { formatTime } from '@/lib/format';

/** The objections, concerns and rejections that someone else removed, objections first. */
export function SetAsideList({ answers }: { answers: readonly SetAside[] }): ReactNode {
  const ordered = [...answers].sort((a, b) => Number(b.value === 'NotReady') - Number(a.value === 'NotReady'));
  return (
    <Capped items={ordered} first={3} noun="answers set aside">
      {(answer) => (
        <Callout
          key={answer.id}
          tone="muted"
          heading={{ title: `${SET_ASIDE_NOUNS[answer.value]} set aside`, icon: 'ban' }}
        >
          <Row title={answerInWords(answer)} detail={answer.title} />
          <LinkedText selectable>{answer.comment ?? ''}</LinkedText>
          <LinkedText kind="small" selectable>
            {`By ${isolate(answer.by)}, ${formatTime(answer.at)}: ${answer.reason || 'no reason was recorded.'}`}
          </LinkedText>
        </Callout>
      )}
    </Capped>
  );
}

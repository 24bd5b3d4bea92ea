import type { ReactNode } from 'react';
import { Comments } from '@/components/connected/Comments';
import { History } from '@/components/connected/history/History';
import { aboutItem } from '@/lib/reads/parts';
import { EvidenceFor } from './EvidenceFor';
import type { Subject } from './subject';

/** The cards that end both kinds of detail. */
export function Trail({ subject }: { subject: Subject }): ReactNode {
  const { program, type, item, title, comments } = subject;
  return (
    <>
      <EvidenceFor subject={subject} />
      <Comments program={program} type={type} about={aboutItem(subject, item.id, title)} comments={comments} />
      <History kind={type} id={item.id} title={title} first={subject.history} />
    </>
  );
}

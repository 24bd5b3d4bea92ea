import type { ReactNode } from 'react';
import { Comments } from '@/components/shared/Comments';
import { aboutItem } from '@/lib/reads/parts';
import { EvidenceFor } from './EvidenceFor';
import { History } from './History';
import type { Subject } from './subject';

/** The cards that end both kinds of detail. */
export function Trail({ subject }: { subject: Subject }): ReactNode {
  const { program, type, item, title, comments } = subject;
  return (
    <>
      <EvidenceFor subject={subject} />
      <Comments program={program} type={type} about={aboutItem(subject, item.id, title)} comments={comments} />
      <History subject={subject} />
    </>
  );
}

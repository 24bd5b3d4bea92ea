import type { ReactNode } from 'react';
import type { Assertion } from '@domain/model';
import { Comments } from '@/components/connected/Comments';
import { History } from '@/components/connected/history/History';
import { Text } from '@/components/design/Text';
import type { AssertionRead } from '@/lib/reads/assertion';
import { aboutItem } from '@/lib/reads/parts';

type Props = { data: AssertionRead; top: Assertion; isLoading: boolean };

/** A family's comments and history. What is not on the device is named, and never shown as empty. */
export function Discussion({ data, top, isLoading }: Props): ReactNode {
  const { program, comments, history, lacks = [] } = data;
  const missing = lacks.join(' and ');
  return (
    <>
      {!lacks.includes('comments') && (
        <Comments
          program={program}
          type="assertion"
          about={aboutItem(data, top.id, top.statement)}
          comments={comments}
        />
      )}
      {!lacks.includes('history') && <History kind="assertion" id={top.id} title={top.statement} first={history} />}
      {lacks.length > 0 && (
        <Text kind="small" className="text-center">
          {isLoading ? `Loading the ${missing}…` : `The ${missing} will show once the server can be reached.`}
        </Text>
      )}
    </>
  );
}

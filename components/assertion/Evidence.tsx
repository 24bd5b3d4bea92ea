import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Assertion } from '@domain/model';
import { Capped } from '@/components/design/Capped';
import { CardTitle } from '@/components/design/Card';
import { StateChip } from '@/components/design/Chip';
import { Row } from '@/components/design/Row';
import { DETAIL_ROUTES } from '@/constants/routes';
import { STATES } from '@/constants/states';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useToday';
import { evidenceOf } from '@/lib/evidence';
import type { AssertionRead } from '@/lib/reads/assertion';

/** Stands above the controls of the assertions that it is `of`, so that nobody rates without passing it. */
export function Evidence({ data, of }: { data: AssertionRead; of: readonly Assertion[] }): ReactNode {
  const go = useGo();
  const rows = evidenceOf(data, of, useToday(data.program));
  if (rows.length === 0) return null;
  const heading = `Evidence (${rows.length})`;
  return (
    <View role="group" aria-label={heading} className="gap-1 rounded-xl border border-line bg-card px-3 pb-1.5 pt-3">
      <CardTitle title={heading} icon="link" />
      <Capped items={rows} first={2} noun="evidence">
        {({ id, type, title, detail, status }) => (
          <Row
            key={type + id}
            title={title}
            detail={detail}
            spoken={STATES[status].label}
            trailing={<StateChip state={status} />}
            onPress={() => go.navigate(DETAIL_ROUTES[type], { id })}
          />
        )}
      </Capped>
    </View>
  );
}

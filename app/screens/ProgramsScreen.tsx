import { type ReactNode, useState } from 'react';
import { Bell } from '@/components/account/Bell';
import { Body } from '@/components/connected/Body';
import { Invitations } from '@/components/connected/Invitations';
import { Screen } from '@/components/connected/Screen';
import { Unloaded } from '@/components/connected/Unloaded';
import { Button } from '@/components/design/Button';
import { Capped } from '@/components/design/Capped';
import { EmptyState } from '@/components/design/EmptyState';
import { NewProgram } from '@/components/editors/ProgramEditor';
import { ProgramCard } from '@/components/programs/ProgramCard';
import { useLookAhead } from '@/hooks/useLookAhead';
import { useRead } from '@/hooks/useRead';
import type { ReadData, ReadKey } from '@/lib/reads/catalog';

const overviews = ({ programs }: ReadData['programs']): ReadKey[] =>
  programs.filter(({ archived }) => !archived).map(({ id }) => ['overview', { target: id }]);

export function ProgramsScreen(): ReactNode {
  const read = useRead('programs', {});
  useLookAhead(read.data, overviews);
  const [creating, setCreating] = useState(false);
  if (!read.data) return <Unloaded read={read} title="Programs" isTab />;

  const { programs, invitations } = read.data;
  const create = (
    <Button
      kind={programs.length + invitations.length > 0 ? 'secondary' : 'primary'}
      icon="plus"
      label="Create program"
      onPress={() => setCreating(true)}
    />
  );
  return (
    <Screen read={read} title="Programs" actions={<Bell />}>
      <Body read={read}>
        <Invitations invitations={invitations} />
        <Capped items={programs} first={12} noun="programs">
          {(program) => <ProgramCard key={program.id} program={program} />}
        </Capped>
        {programs.length > 0 ? (
          create
        ) : (
          <EmptyState
            icon="th-large"
            title="No programs yet"
            text="Create one to lead it. Members receive invitations from a lead, and those show here."
          >
            {create}
          </EmptyState>
        )}
      </Body>
      {creating && <NewProgram onClose={() => setCreating(false)} />}
    </Screen>
  );
}

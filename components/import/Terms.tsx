import type { ReactNode } from 'react';
import { View } from 'react-native';
import { groupBy } from '@domain/lists';
import { WORKING_STATUSES } from '@domain/model';
import { hasLeft } from '@domain/seats';
import { Button } from '@/components/design/Button';
import { Capped } from '@/components/design/Capped';
import { Section } from '@/components/design/Section';
import { type Option, Select } from '@/components/design/Select';
import { Text } from '@/components/design/Text';
import { type IconName, ITEM_ICONS, STATES } from '@/constants/states';
import { counted } from '@/lib/format';
import type { Preview } from '@/lib/import/preview';
import type { Term, TermKind } from '@/lib/import/terms';
import type { ImportRead } from '@/lib/reads/import';
import type { Picking } from './usePreview';

const KINDS: Record<TermKind, { icon: IconName; one: string; many: string; none: string }> = {
  person: { icon: 'users', one: 'name needs a person', many: 'names need a person', none: 'Leave unassigned' },
  status: { icon: 'tasks', one: 'word needs a status', many: 'words need a status', none: 'Set no status' },
  milestone: {
    icon: ITEM_ICONS.milestone,
    one: 'name needs a milestone',
    many: 'names need a milestone',
    none: 'Set none',
  },
  section: {
    icon: ITEM_ICONS.milestone,
    one: 'section can have a milestone',
    many: 'sections can have a milestone',
    none: 'Set none',
  },
};

function optionsFor({ kind, email }: Term, { members, milestones }: ImportRead): Option[] {
  if (kind === 'status') return WORKING_STATUSES.map((value) => ({ value, label: STATES[value].label }));
  const named = kind === 'person' ? members.filter((member) => !hasLeft(member)) : milestones;
  return [
    ...(email ? [{ value: email, label: 'Invite as stakeholder' }] : []),
    ...named.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

/** The file's words that match no member, status or milestone. */
export function Terms({
  terms,
  stored,
  picks,
  onPick,
}: Picking & Pick<Preview, 'terms'> & { stored: ImportRead }): ReactNode {
  const settle = (meanings: [id: string, meaning: string][]): void =>
    onPick({ meanings: { ...picks.meanings, ...Object.fromEntries(meanings) } });

  return [...groupBy(terms, ({ kind }) => kind)].map(([kind, all]) => {
    const { icon, one, many, none } = KINDS[kind];
    const addresses = all.filter(({ email, meaning }) => email && !meaning);
    return (
      <Section key={kind} title={counted(all.length, one, many)} icon={icon} secondary={kind === 'section'}>
        <Capped items={all} first={3} noun={kind === 'section' ? 'sections' : 'names'}>
          {(term) => (
            <View key={term.id} className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
              <View className="max-w-full grow">
                <Text kind="strong">{term.email ?? `“${term.text}”`}</Text>
                <Text kind="small">{counted(term.rows, 'row')}</Text>
              </View>
              <View className="ml-auto shrink basis-[12.5rem] md:basis-1/2">
                <Select
                  label={term.text}
                  value={term.meaning}
                  options={[{ value: '', label: none }, ...optionsFor(term, stored)]}
                  onChange={(meaning) => settle([[term.id, meaning]])}
                />
              </View>
            </View>
          )}
        </Capped>
        {addresses.length > 1 && (
          <Button
            kind="secondary"
            label={`Invite all ${addresses.length} addresses`}
            onPress={() => settle(addresses.map(({ id, text }) => [id, text]))}
          />
        )}
      </Section>
    );
  });
}

import type { ReactNode } from 'react';
import { isEmpty } from '@domain/changes';
import { Chip } from '@/components/design/Chip';
import { Text } from '@/components/design/Text';
import { Touchable } from '@/components/design/Touchable';
import { Wrap } from '@/components/design/Wrap';
import type { Tone } from '@/constants/colors';
import { counted } from '@/lib/format';
import { type Line, LINE_STATES } from '@/lib/import/preview';
import { LINE_LOOKS } from './LineRow';

type Group = { name: string; plural?: string; tone: Tone; lines: Line[] };

/** The kinds of line that a preview has. */
export function groupsOf(lines: Line[]): Group[] {
  const groups: Group[] = [
    ...LINE_STATES.map((state) => ({
      name: LINE_LOOKS[state].label.toLowerCase(),
      plural: state === 'problem' ? 'problems' : undefined,
      tone: LINE_LOOKS[state].tone,
      lines: lines.filter((line) => line.state === state),
    })),
    { name: 'set by hand', tone: 'info', lines: lines.filter(({ contested }) => !isEmpty(contested)) },
  ];
  return groups.filter((group) => group.lines.length > 0);
}

type Props = { groups: Group[]; only: Group | undefined; remark: string; onFilter(name: string | null): void };

/** How many lines there are of each kind. A tap shows only those. */
export function Tally({ groups, only, remark, onFilter }: Props): ReactNode {
  return (
    <Wrap className="gap-y-0">
      {groups.map((group) => {
        const { name, plural = name, tone, lines } = group;
        const label = counted(lines.length, name, plural);
        return (
          <Touchable
            key={name}
            role="switch"
            label={`Show only ${label}`}
            aria-checked={group === only}
            onPress={() => onFilter(group === only ? null : name)}
            className="justify-center"
          >
            <Chip label={label} tone={tone} icon={group === only ? 'filter' : undefined} />
          </Touchable>
        );
      })}
      {remark !== '' && (
        <Text kind="small" className="shrink grow py-2 lg:text-right">
          {remark}
        </Text>
      )}
    </Wrap>
  );
}

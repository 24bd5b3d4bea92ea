// A reminder as the lead passes it on.
import { dayIn } from '@domain/days';
import type { Day } from '@domain/model';
import { formatDay, formatNumber, fromToday, joined } from './format';
import { inSubject, type Message } from './mail';
import type { Awaited } from './obstacles';
import type { Gate } from './reads/milestone';
import { webAddress } from './settings';

export function reminderFor({ program, milestone, people }: Gate, chosen: readonly Awaited[], today: Day): Message {
  const { id, name, gate_date } = milestone;
  const hasInvitee = chosen.some(({ member }) => people[member]?.status === 'invited');
  const lines = [
    `The gate ${gate_date < today ? 'was due' : 'is'} on ${formatDay(gate_date)}. Please answer here:`,
    webAddress(`/milestones/${id}`),
    ...(hasInvitee ? ['New to Readymile? Sign in with your e-mail address, and accept the invitation.'] : []),
  ];
  return { subject: `${inSubject(program.name)}: your answers for ${inSubject(name)}`, body: lines.join('\n') };
}

/** "reminded 3 days ago", for the latest reminder of any of these people. */
export function remindedInWords({ contacts, program }: Gate, people: readonly Awaited[], today: Day): string | null {
  const times = people.flatMap(({ member }) => contacts[member]?.reminded_at ?? []).map(Date.parse);
  return times.length > 0 ? `reminded ${fromToday(dayIn(program.time_zone, Math.max(...times)), today)}` : null;
}

/** "4 unanswered · reminded 3 days ago". */
export function awaitedInWords(gate: Gate, person: Awaited, today: Day): string {
  const { member, seats, unanswered } = person;
  return joined(
    unanswered > 0 && `${formatNumber(unanswered)} unanswered`,
    seats.length > unanswered && `${formatNumber(seats.length - unanswered)} to confirm`,
    gate.people[member]?.status === 'invited' && 'has not accepted yet',
    remindedInWords(gate, [person], today),
  );
}

// A reminder as the lead passes it on. The app sends no mail itself.
import { dayIn } from '@domain/days';
import type { Day } from '@domain/model';
import { isolate } from './bidi';
import { formatDay, formatNumber, fromToday, joined } from './format';
import type { Awaited } from './obstacles';
import type { Gate } from './reads/milestone';
import { webAddress } from './settings';

// Mail programs on Windows cut or refuse a link of much over 2,000 characters.
const MAX_LINK = 1_900;
const MAX_NAME = 40;

export type Reminder = { subject: string; body: string };

/** One short line, so that a name leaves the link room for its recipients in any script. */
function inSubject(name: string): string {
  const letters = [...name.replace(/\s+/g, ' ')];
  return isolate(letters.slice(0, MAX_NAME).join('') + (letters.length > MAX_NAME ? '…' : ''));
}

export function reminderFor({ program, milestone, people }: Gate, chosen: readonly Awaited[], today: Day): Reminder {
  const { id, name, gate_date } = milestone;
  const hasInvitee = chosen.some(({ member }) => people[member]?.status === 'invited');
  const lines = [
    `The gate ${gate_date < today ? 'was due' : 'is'} on ${formatDay(gate_date)}. Please answer here:`,
    webAddress(`/milestones/${id}`),
    ...(hasInvitee ? ['New to Readymile? Sign in with your e-mail address, and accept the invitation.'] : []),
  ];
  return { subject: `${inSubject(program.name)}: your answers for ${inSubject(name)}`, body: lines.join('\n') };
}

/** As few `mailto:` links as reach everyone. Several recipients go in Bcc. */
export function mailLinks({ subject, body }: Reminder, addresses: readonly string[]): string[] {
  const text = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body.replaceAll('\n', '\r\n'))}`;
  const link = (to: string): string => (addresses.length > 1 ? `mailto:?bcc=${to}&${text}` : `mailto:${to}?${text}`);
  const batches: string[] = [];
  for (const address of addresses.map((one) => encodeURIComponent(one).replace('%40', '@'))) {
    const longer = `${batches.at(-1)},${address}`;
    if (batches.length > 0 && link(longer).length <= MAX_LINK) batches[batches.length - 1] = longer;
    else batches.push(address);
  }
  return batches.map(link);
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

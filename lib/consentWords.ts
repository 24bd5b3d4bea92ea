// What a command takes away, in the words that its author is shown.
import type { Consequences, Taken } from '@domain/consent';
import { groupBy } from '@domain/lists';
import { RATING_CHOICES, SET_ASIDE_NOUNS } from '@/constants/states';
import { counted, listed } from './format';

const NOUNS: Record<Taken['value'], string> = { ...SET_ASIDE_NOUNS, Ready: 'Ready rating', Approved: 'approval' };

const FATES: [Taken['fate'], verb: string, sequel: string][] = [
  ['set_aside', 'sets aside', 'will be told, and it stays on the record.'],
  ['reset', 'resets', 'will be asked again.'],
  ['dropped', 'drops', 'will no longer have a say here.'],
];

const AFTER_LEAVING: Partial<Record<Taken['fate'], string>> = {
  set_aside: 'left the program, and it stays on the record.',
  reset: 'left the program, so a successor is needed.',
};

/** "Sponsor rejected", "Data lead: Not ready". */
export const answerInWords = ({ author, value }: Pick<Taken, 'author' | 'value'>): string =>
  value === 'Approved' || value === 'Rejected'
    ? `${author} ${value.toLowerCase()}`
    : `${author}: ${RATING_CHOICES[value].label}`;

/** `doing` opens each sentence, as in "Saving resets 2 approvals." */
export function consequencesInWords(
  { taken, approves }: Consequences,
  doing: string,
): { lead: string; text: string }[] {
  const sentences = FATES.flatMap(([fate, verb, sequel]) => {
    const answers = taken.filter((answer) => answer.fate === fate);
    if (answers.length === 0) return [];
    const kinds = [...groupBy(answers, ({ value }) => NOUNS[value])].map(([noun, all]) => counted(all.length, noun));
    const sequels = [...groupBy(answers, (answer) => (answer.author_left ? AFTER_LEAVING[fate] : undefined) ?? sequel)];
    return {
      lead: `${doing} ${verb} ${listed(kinds)}.`,
      text: sequels
        .map(([words, all]) => `${listed([...new Set(all.map(({ author }) => author))])} ${words}`)
        .join(' '),
    };
  });
  if (approves.length === 0) return sentences;
  const items = listed(approves.map((title) => `“${title}”`));
  return [...sentences, { lead: `${doing} makes ${items} Approved.`, text: 'Every remaining approver has approved.' }];
}

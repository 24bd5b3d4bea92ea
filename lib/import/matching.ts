// A file's words for statuses and milestones. Null means that the lead has to say.
import { WORKING_STATUSES, type WorkingStatus } from '@domain/model';
import { folded, sameWords } from '@domain/words';

const STATUS_WORDS: Record<WorkingStatus, RegExp> = {
  NotStarted: /^(not(yet)?(started|begun)|unstarted|todo|new|open|planned|backlog|pending|scheduled|upcoming)$/,
  InProgress: /^((work)?inprogress|inprocess|started|ongoing|underway|doing|wip|active|ontrack|workingonit|inreview)$/,
  AtRisk: /^(atrisk|blocked|stuck|delayed|late|overdue|behind(schedule)?|offtrack)$/,
  Complete: /^(completed?|done|finished|closed|delivered|resolved)$/,
};
const VERDICT_WORDS = /^(approved(early)?|rejected|signedoff|accepted)$/;

/** A file never sets a verdict, so 'verdict' stands for a word that changes nothing and needs no question. */
export function matchStatus(text: string): WorkingStatus | 'verdict' | null {
  const letters = folded(text).replace(/[^a-z%?]/g, '');
  if (VERDICT_WORDS.test(letters)) return 'verdict';
  return WORKING_STATUSES.find((status) => STATUS_WORDS[status].test(letters)) ?? null;
}

export const onlyOne = <Item>(items: readonly Item[] = []): Item | null =>
  items.length === 1 ? (items[0] ?? null) : null;

/** The one milestone that a section or a milestone cell names. */
export const matchMilestone = <Named extends { name: string }>(
  text: string,
  milestones: readonly Named[],
): Named | null =>
  onlyOne(milestones.filter(({ name }) => name === text)) ??
  onlyOne(milestones.filter(({ name }) => sameWords(name, text)));

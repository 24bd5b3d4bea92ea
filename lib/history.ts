import type { People } from '@domain/model';
import type { Tone } from '@/constants/colors';
import { type FieldName, inFieldOrder } from '@/constants/fields';
import type { IconName } from '@/constants/states';
import { listed, nameOf } from './format';
import type { LoggedChange, Save } from './reads/review';

export type ToldSave = {
  headline: string;
  icon: IconName;
  tone: Tone;
  fields: (LoggedChange & { field: FieldName })[];
  notes: string[];
};

/** One save of the change log in plain words. */
export function tellSave({ membership_id, changes }: Save, people: People): ToldSave {
  const who = nameOf(people, membership_id);
  const find = (field: string): LoggedChange | undefined => changes.find((change) => change.field === field);
  const [first] = changes;
  const thing = first?.item_type === 'activity' ? `the activity “${first.subject}”` : `this ${first?.item_type}`;
  const bare = { fields: [], notes: [] };
  if (find('created')) return { ...bare, headline: `${who} added ${thing}`, icon: 'plus', tone: 'muted' };
  if (find('deleted')) return { ...bare, headline: `${who} deleted ${thing}`, icon: 'trash-o', tone: 'muted' };

  // The item's status says the same as the working status, and also whether a verdict stood before.
  const shown = changes.map((change) => change.field).filter((field) => field !== 'working_status' || !find('status'));
  const fields = inFieldOrder(shown).flatMap((field) =>
    changes.filter((change) => change.field === field).map((change) => ({ ...change, field })),
  );

  const note = (words: string, idOf: (change: LoggedChange) => string | false | null): string[] => {
    const names = changes.flatMap((change) => idOf(change) || []).map((id) => nameOf(people, id));
    return names.length > 0 ? [`${words} ${listed(names)}.`] : [];
  };
  const remark = find('verdict_comment')?.new_value;
  const notes = [
    ...note('Added as approver:', ({ field, new_value }) => field === 'approver' && new_value),
    ...note('Dropped as approver:', ({ field, old_value }) => field === 'approver' && old_value),
    ...note(
      'Reset to Pending:',
      ({ field, new_value, subject }) => field === 'verdict' && new_value === 'Pending' && subject,
    ),
    ...(remark ? [`“${remark}”`] : []),
  ];

  const verdict = find('verdict')?.new_value;
  if (verdict === 'Approved') return { fields, notes, headline: `${who} approved`, icon: 'check', tone: 'good' };
  if (verdict === 'Rejected') return { fields, notes, headline: `${who} rejected`, icon: 'times', tone: 'bad' };
  return { fields, notes, headline: `${who} changed ${thing}`, icon: 'pencil', tone: 'accent' };
}

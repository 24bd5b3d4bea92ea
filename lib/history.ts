// The change log in plain words.
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { groupBy, without } from '@domain/lists';
import type { FieldValue, Id, ItemType, People } from '@domain/model';
import { isReview, RECORD_ACTIONS } from '@domain/record';
import type { Tone } from '@/constants/colors';
import { type FieldName, FIELDS, inFieldOrder } from '@/constants/fields';
import { type IconName, isState, RECORD_LOOKS, SET_ASIDE_NOUNS, STATES } from '@/constants/states';
import { isolate } from './bidi';
import { counted, formatPct, formatTime, listed, nameOf, type Names } from './format';
import type { LoggedChange, Save } from './reads/history';

/** One thing that happened to one item. */
export type Happening = {
  headline: string;
  icon: IconName;
  tone: Tone;
  /** The assertion that it is about, in the words of that time. */
  about?: string | null;
  fields?: { field: FieldName; before: FieldValue; after: FieldValue; names: Names | null }[];
  /** The comment that a changed answer had before. */
  earlier?: string | null;
  notes?: string[];
  /** Who did it, where the headline does not say. */
  by?: string;
};

type Context = {
  who: string;
  people: People;
  changes: LoggedChange[];
  first: LoggedChange;
  find(field: string): LoggedChange | undefined;
};

const LISTS = ['list', 'links', 'people'];

const quoted = (words: string | null | undefined): string[] => (words ? [`“${isolate(words)}”`] : []);
const lookOf = (state: string | null): (typeof STATES)['Ready'] => STATES[state && isState(state) ? state : 'Unrated'];
const listIn = (logged: string | null | undefined): string[] => JSON.parse(logged ?? '[]');

function settingAside(who: string, people: People, change: LoggedChange): Happening {
  const noun = Object.entries(SET_ASIDE_NOUNS).find(([value]) => value === change.old_value)?.[1];
  return {
    headline: `${who} set aside ${noun === 'objection' ? 'an' : 'a'} ${noun}`,
    icon: 'ban',
    tone: 'warn',
    about: `${nameOf(people, change.seat_id ?? '')}, on “${isolate(change.title ?? '')}”:`,
    notes: [
      ...quoted(change.detail?.comment),
      change.new_value ? `Reason: ${isolate(change.new_value)}` : 'No reason was recorded.',
    ],
  };
}

function rating({ who, find }: Context): Happening | undefined {
  const change = find('value');
  if (!change) return undefined;
  const { label, icon = 'check', tone } = lookOf(change.new_value);
  const comment = find('comment');
  const reworded = comment?.old_value !== comment?.new_value;
  const from = change.old_value && change.old_value !== change.new_value ? `${lookOf(change.old_value).label} → ` : '';
  const confirms = change.old_value === change.new_value && !reworded;
  return {
    headline: `${who}${confirms ? ' confirmed' : ''}: ${from}${label}`,
    icon,
    tone,
    about: change.title,
    earlier: reworded ? comment?.old_value : null,
    notes: quoted(comment?.new_value),
  };
}

function steering({ who, people, changes, find }: Context): Happening | undefined {
  const record = find('record');
  const action = RECORD_ACTIONS.find((one) => one === record?.new_value);
  if (record && action) {
    const { label, icon } = RECORD_LOOKS[action];
    const { readiness_pct = null, comment } = record.detail ?? {};
    const asked = find('asked_to_confirm') ? ['Everyone was asked to confirm their answers.'] : [];
    const headline = `${isReview(action) ? 'Review: ' : ''}${label}${readiness_pct === null ? '' : ` at ${formatPct(readiness_pct)}`}`;
    return { headline, icon, tone: 'accent', notes: [...(comment ? [comment] : []), ...asked], by: who };
  }
  const followUp = find('follow_up');
  if (followUp) {
    return {
      headline: `${who} added a follow-up`,
      icon: 'level-up',
      tone: 'accent',
      about: followUp.title,
      notes: quoted(followUp.new_value),
    };
  }
  const count = Number(find('reminded')?.new_value);
  if (!count) return undefined;
  const reminded =
    count > 3
      ? counted(count, 'person', 'people')
      : listed(changes.map(({ seat_id }) => nameOf(people, seat_id ?? '')));
  return { headline: `${who} reminded ${reminded}`, icon: 'bell-o', tone: 'muted' };
}

function seatNotes({ people, changes, find }: Context): string[] {
  const note = (words: string, ids: (Id | null)[]): string[] => {
    const names = ids.flatMap((id) => (id ? nameOf(people, id) : []));
    return names.length > 0 ? [`${words}: ${names.join(', ')}.`] : [];
  };
  const all = (field: string): LoggedChange[] => changes.filter((change) => change.field === field);
  const [before, after] = [listIn(find('assignee_ids')?.old_value), listIn(find('assignee_ids')?.new_value)];
  return [
    ...note('Assigned to', without(after, before)),
    ...note('Taken from', without(before, after)),
    ...note(
      'Added as approver',
      all('approver').map((change) => change.new_value),
    ),
    ...note(
      'Dropped as approver',
      all('approver').map((change) => change.old_value),
    ),
    ...note(
      'Reset to Pending',
      all('verdict').map((change) => (change.new_value === 'Pending' ? change.seat_id : null)),
    ),
  ];
}

function edit(context: Context): Happening {
  const { who, changes, first, find } = context;
  const things: Partial<Record<ItemType, string>> = {
    activity: `the activity “${first.title}”`,
    assertion: 'an assertion',
  };
  const thing = things[first.item_type] ?? `this ${first.item_type}`;
  const about = first.item_type === 'assertion' ? first.title : null;
  const notes = [...seatNotes(context), ...quoted(find('verdict_comment')?.new_value)];
  const imported = first.detail?.imported;
  if (find('created'))
    return {
      headline: `${who} ${imported ? 'imported' : 'added'} ${thing}`,
      icon: 'plus',
      tone: 'muted',
      about,
      notes,
    };
  if (find('deleted')) return { headline: `${who} deleted ${thing}`, icon: 'trash-o', tone: 'muted', about };

  // The item's status says the same as the working status, and also whether a verdict stood before.
  const shown = changes.map((change) => change.field).filter((field) => field !== 'working_status' || !find('status'));
  const fields = inFieldOrder(without(shown, ['assignee_ids'])).map((field) => {
    const { old_value = null, new_value = null, names = null } = find(field) ?? {};
    const isList = LISTS.includes(FIELDS[field].kind);
    return {
      field,
      names,
      before: isList ? listIn(old_value) : old_value,
      after: isList ? listIn(new_value) : new_value,
    };
  });

  const verdict = find('verdict');
  const given = { fields, notes, about: verdict?.title };
  if (verdict?.new_value === 'Approved') return { ...given, headline: `${who} approved`, icon: 'check', tone: 'good' };
  if (verdict?.new_value === 'Rejected') return { ...given, headline: `${who} rejected`, icon: 'times', tone: 'bad' };
  return {
    fields,
    notes,
    about: find('statement') ? null : about,
    headline: `${who} changed ${thing}${imported ? ' by import' : ''}`,
    icon: 'pencil',
    tone: 'accent',
  };
}

export function happeningsIn({ membership_id, changes: all }: Save, people: People): Happening[] {
  const who = nameOf(people, membership_id);
  const setAside = all.filter(({ field }) => field === 'set_aside');
  const byItem = groupBy(without(all, setAside), (change) => change.item_id);
  return [
    ...setAside.map((change) => settingAside(who, people, change)),
    ...[...byItem.values()].flatMap((changes) => {
      const [first] = changes;
      if (!first) return [];
      const context: Context = {
        who,
        people,
        changes,
        first,
        find: (field) => changes.find((change) => change.field === field),
      };
      return rating(context) ?? steering(context) ?? edit(context);
    }),
  ];
}

/** "Today 09:12". A gate tells its story `byDay`, so there anything before yesterday is just "20 Jan". */
export function whenSaved({ at }: Pick<Save, 'at'>, byDay: boolean): string {
  if (byDay && !isToday(at) && !isYesterday(at)) return format(at, isThisYear(at) ? 'd MMM' : 'd MMM yyyy');
  return formatTime(at).replace(/^./, (letter) => letter.toUpperCase());
}

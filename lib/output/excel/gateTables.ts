import { familiesOf } from '@domain/gate';
import { standingOf } from '@domain/record';
import { FIELDS } from '@/constants/fields';
import { STATES } from '@/constants/states';
import { formatField, holderOf, nameOf } from '../../format';
import { type Happening, happeningsIn } from '../../history';
import { SHEET_NAMES } from '../../import/columns';
import type { OutputData } from '../../reads/outputs';
import { clockIn } from '../zonedTime';
import { importableColumns, peopleCell } from './importable';
import { type Table, tableOf, WIDTH } from './workbook';

type Data = OutputData['gate_export'];

const yesIf = (mark: unknown): string => (mark ? 'Yes' : '');

/** A top-level assertion has its text under Section, and no statement. */
function checklist({ gate, people }: Data): Table {
  const rows = familiesOf(gate.assertions, gate.seats).flatMap(({ top, subs }) =>
    [{ ...top, statement: '' }, ...subs].map((assertion) => ({ ...assertion, section: top.statement })),
  );
  const assigneesOf = ({ seats }: (typeof rows)[number]): string[] => seats.map((seat) => seat.membership_id);
  return tableOf(
    SHEET_NAMES.checklist,
    importableColumns<(typeof rows)[number]>('checklist', {
      reference: [WIDTH.short, (row) => row.reference],
      section: [WIDTH.name, (row) => row.section],
      title: [WIDTH.text, (row) => row.statement],
      description: [WIDTH.text, (row) => row.guidance],
      assignees: [WIDTH.text, (row) => peopleCell(people, assigneesOf(row))],
    }),
    rows,
  );
}

/** One row for each seat, with the wording that was rated. */
function answers({ gate, people, program, now }: Data): Table {
  const clock = clockIn(program.time_zone);
  const assertions = new Map(gate.assertions.map((assertion) => [assertion.id, assertion]));
  const rows = standingOf(gate, clock(now).day).answers.flatMap(({ id, parent_assertion_id, seats, ...wording }) => {
    const section = assertions.get(parent_assertion_id ?? '')?.statement;
    const reference = assertions.get(id)?.reference;
    return seats.map((seat) => ({ ...seat, reference, rated: seat.rated_on ?? { ...wording, section } }));
  });
  return tableOf(
    'Answers',
    [
      ['Reference', WIDTH.short, (row) => row.reference],
      ['Section as rated', WIDTH.name, (row) => row.rated.section],
      ['Statement as rated', WIDTH.text, (row) => row.rated.statement],
      ['Name', WIDTH.medium, (row) => holderOf(people, row.membership_id, undefined, row)],
      [FIELDS.value.label, WIDTH.short, (row) => STATES[row.value ?? 'Unrated'].label],
      [FIELDS.comment.label, WIDTH.text, (row) => row.comment],
      [`Time (${program.time_zone})`, WIDTH.medium, (row) => row.updated_at && clock(row.updated_at)],
      [STATES.ChangedSinceRated.label, WIDTH.short, (row) => yesIf(row.rated_on)],
      [STATES.ToConfirm.label, WIDTH.short, (row) => yesIf(row.unconfirmed)],
      ['Guidance as rated', WIDTH.text, (row) => row.rated.guidance],
    ],
    rows,
  );
}

const detailsOf = ({ fields = [], notes = [], earlier }: Happening, people: Data['people']): string =>
  [
    ...fields.map(({ field, before, after, names }) => {
      const values = [before, after].map((value) => formatField(field, value, names ?? people));
      return `${FIELDS[field].label}: ${values.join(' → ')}`;
    }),
    ...notes,
    ...(earlier ? [`Earlier comment: “${earlier}”`] : []),
  ].join('\n');

function history({ history: saves, people, program }: Data): Table {
  const clock = clockIn(program.time_zone);
  return tableOf(
    'History',
    [
      [`Time (${program.time_zone})`, WIDTH.medium, ({ save }) => clock(save.at)],
      ['By', WIDTH.medium, ({ save }) => nameOf(people, save.membership_id)],
      ['What happened', WIDTH.name, ({ happening }) => happening.headline],
      ['About', WIDTH.text, ({ happening }) => happening.about],
      ['Details', WIDTH.text, ({ happening }) => detailsOf(happening, people)],
    ],
    saves.flatMap((save) => happeningsIn(save, people).map((happening) => ({ save, happening }))),
  );
}

export const gateTables = (data: Data): Table[] => [checklist(data), answers(data), history(data)];

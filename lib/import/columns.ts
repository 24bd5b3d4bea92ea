// What a column can mean, and the headings that usually say so.
import { folded } from '@domain/words';
import { FIRST_COLUMNS } from './limits';
import type { Cell } from './sheet';

export type ImportKind = 'checklist' | 'plan';

/** The names of each kind's columns, in order. An export has these headings. */
const LABELS = {
  checklist: {
    reference: 'Reference',
    section: 'Section',
    title: 'Statement',
    description: 'Guidance',
    assignees: 'Assignees',
  },
  plan: {
    reference: 'Reference',
    section: 'Section',
    title: 'Title',
    description: 'Description',
    milestone: 'Milestone',
    owner: 'Owner',
    approvers: 'Approvers',
    approval_guidance: 'Approval guidance',
    baseline_date: 'Baseline date',
    target_date: 'Target date',
    status: 'Status',
    pct_complete: '% complete',
    planned_effort_h: 'Planned hours',
    actual_effort_h: 'Actual hours',
    result: 'Result',
  },
};

/** In a checklist, `title` is the statement and `description` is the guidance. */
export type Field = keyof typeof LABELS.checklist | keyof typeof LABELS.plan;
/** Where each field is. Column A is 0. */
export type Columns = Partial<Record<Field, number>>;

export const SHEET_NAMES: Record<ImportKind, string> = { checklist: 'Checklist', plan: 'Deliverables' };

export const fieldsOf = (kind: ImportKind): Field[] => Object.keys(LABELS[kind]) as Field[];

export function labelOf(kind: ImportKind, field: Field): string {
  const labels: Partial<Record<Field, string>> = LABELS[kind];
  return labels[field] ?? field;
}

const PEOPLE = [
  'owner|assignee|assigned( to)?|responsible( person| party| role| team)?',
  '~ (owner|responsible)|resource|resourcing|who|lead|accountable|responsibility|assessor|rater|dri|pic',
  'e ?mail( address)?|person|people|contact|role',
];

/** Patterns for a whole heading, the surest first. `~` is any word. */
const HEADINGS: Record<Field, string[]> = {
  reference: [
    'ref(erence)?( no| number| id| #)?',
    'wbs( code| id| no| number| #)?|outline number',
    '(issue )?key',
    '((task|item|check|deliverable|activity|control|criterion|criteria|step|unique|s|sr|sl) )?(id|no|nr|number|code|#)',
  ],
  section: [
    'section',
    'category|categories|phase|work ?stream|area',
    '~ (category|area|phase)|group|stage|domain|theme|topic|stream|track|dimension|pillar|bucket|epic',
  ],
  title: [
    'statement|title',
    '(sub ?)?assertion|criterion|task|deliverable|check|check ?list item|summary|subject|name',
    '((readiness|go live|exit|entry|gate|action|work|check) )?(criteria|criterion|item|check|statement)|requirement|activity|activities',
    'question|action|step|check ?list|check ?point|control|to ?do|what|(required )?document',
  ],
  description: [
    'guidance|description',
    '~ (description|guidance)|detail|question|instruction|explanation|how to ~',
    'evidence( required)?',
  ],
  assignees: PEOPLE,
  owner: PEOPLE,
  milestone: ['milestone|gate', 'target version|release'],
  approvers: ['approver', 'approved by|reviewer|sign ?off( by)?'],
  approval_guidance: ['approval guidance', '(acceptance|approval) criteria|definition of done'],
  baseline_date: ['baseline( finish| end| due)?( date)?', 'original( target| due| finish| end)? date'],
  target_date: [
    'target date',
    'due( date| on| by)?|date due|deadline',
    '((target|forecast|planned|expected|estimated|scheduled) )?((finish|end)( date)?|(completion|delivery) date)',
    '(target|planned|expected) completion|((planned|forecast) )?date|target|(by )?when|eta',
  ],
  status: ['status', '(task|current|working) status|state'],
  pct_complete: [
    '(%|percent|percentage|pct)( work)?( completed?| done| completion| progress)?',
    '(completed?|done) %|(progress|completion)( %)?',
  ],
  planned_effort_h: [
    '(planned|estimated|est|budget|budgeted) (hour|hr|effort|work|time)( h| hr| hour)?',
    'hour|hr|(effort|work|estimate)( h| hr| hour)?',
  ],
  actual_effort_h: ['(actual|spent|logged) (hour|hr|effort|work|time)( h| hr| hour)?', 'hours spent'],
  result: ['result', 'outcome'],
};

/** These show where the headings are, but their columns are not proposed. Notes are mostly about progress. */
const OTHER_HEADINGS = /^(note|comment|remark|start( date)?|duration|priority|predecessor)s?$/;

type Patterns = Map<string, RegExp[]>;

const patternsWith = (anyWord: string): Patterns =>
  new Map(
    Object.entries(HEADINGS).map(([field, patterns]) => [
      field,
      patterns.map((pattern) => new RegExp(`^(${pattern.replace(/~/g, anyWord)})s?( names?| title| e ?mails?)?$`)),
    ]),
  );
const LOOSE = patternsWith('\\w+');
// “Design phase” and “Product owner” are also what cells say, so they are no sign of a heading row.
const EXACT = patternsWith('~');
const EVERY_FIELD = Object.keys(HEADINGS) as Field[];

/** A remark in brackets is dropped, unless it names a unit other than hours. */
const wordsOf = (heading: Cell): string =>
  folded(
    String(heading)
      .slice(0, 80)
      .replace(/([a-z])([A-Z])/g, '$1 $2'),
  )
    .replace(/[([](?![^)\]]*\b(days?|d|weeks?|minutes?|min|points?)[)\]])[^)\]]*[)\]]/g, ' ')
    .replace(/[%#]/g, ' $& ')
    .replace(/[\s_.:*?/"-]+/g, ' ')
    .trim();

const rankOf = (field: Field, words: string, patterns = LOOSE): number =>
  patterns.get(field)?.findIndex((pattern) => pattern.test(words)) ?? -1;

/** How many different cells of a row are known headings. */
export const countHeadings = (cells: Cell[], fields = EVERY_FIELD): number =>
  [...new Set(cells.slice(0, FIRST_COLUMNS))]
    .map(wordsOf)
    .filter((words) => OTHER_HEADINGS.test(words) || fields.some((field) => rankOf(field, words, EXACT) >= 0)).length;

/** The columns whose heading names a field, the surest first. */
export const columnsNamed = (field: Field, headings: Cell[]): number[] =>
  headings
    .slice(0, FIRST_COLUMNS)
    .map((heading, column) => ({ column, rank: heading === '' ? -1 : rankOf(field, wordsOf(heading)) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ column }) => column);

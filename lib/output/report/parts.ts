// The pieces that the first page and the later ones share.
import { type Breakdown, RATINGS } from '@domain/model';
import type { RecordSummary } from '@domain/record';
import { type IconName, RECORD_LOOKS, type State, STATES } from '@/constants/states';
import { isolate } from '../../bidi';
import { formatDay, joined } from '../../format';
import { type Content, el, type Markup } from './markup';
import type { ReportedFollowUp, Terms } from './report';

/** A part of the first page, with the most pixels that it takes. */
export type Block = { content: Content; height: number };

/** Drawn, because the printed page has no icon font. They tell states apart on a printer without colour. */
const SIGNS: Partial<Record<IconName, string>> = {
  check: 'M1.5 5.5l2.5 2.5l4.5-5.5',
  times: 'M2 2l6 6M8 2l-6 6',
  exclamation: 'M5 1v4.5M5 8.8v.1',
  ban: 'M2.2 7.8a4 4 0 0 1 5.6-5.6a4 4 0 0 1-5.6 5.6l5.6-5.6',
};

export function chip(state: State): Markup {
  const { label, tone, icon } = STATES[state];
  const sign = icon && SIGNS[icon];
  return el('span', `chip ${tone}`, sign && el('svg', { viewBox: '0 0 10 10' }, el('path', { d: sign })), label);
}

/** A user's text, whole, with its line breaks and in its own direction. */
export const whole = (text: string | null | undefined, look = ''): Content =>
  text && el('p', { class: `whole ${look}`, dir: 'auto' }, text);

/** Text that never takes more than its lines. Beyond them it ends in an ellipsis. */
export const brief = (text: string, lines: number, look = ''): Content =>
  text && el('p', { class: `brief ${look}`, dir: 'auto', style: `-webkit-line-clamp:${lines}` }, text);

export const note = (text: Content): Content => text && el('p', 'small', text);

export const caption = (text: string, aside?: Content): Markup =>
  el('div', 'split caption', el('h2', '', text), note(aside));

/** `columns` has each column's class. */
export const table = (columns: readonly string[], rows: readonly Content[][], look = 'ruled'): Content =>
  rows.length > 0 &&
  el(
    'table',
    look,
    rows.map((cells) => el('tr', '', ...cells.map((cell, index) => el('td', columns[index] ?? '', cell)))),
  );

export const breakdownBar = (breakdown: Breakdown): Markup =>
  el(
    'div',
    'bar',
    RATINGS.map(
      (rating) => breakdown[rating] > 0 && el('i', { class: STATES[rating].tone, style: `flex:${breakdown[rating]}` }),
    ),
    breakdown.Unrated > 0 && el('span', { style: `flex:${breakdown.Unrated}` }),
  );

export const decidedBy = ({ action, by }: RecordSummary): string => `${RECORD_LOOKS[action].label} by ${isolate(by)}`;

export const ownerOf = ({ owner }: Terms): string => owner ?? STATES.Unassigned.label;

export const termsOf = (terms: Terms): string =>
  joined(isolate(terms.title), isolate(ownerOf(terms)), formatDay(terms.target_date));

/** A condition's terms when the gate was passed, where they have changed since. */
export const changedTerms = ({ asPassed, ...now }: ReportedFollowUp): string =>
  asPassed && termsOf(asPassed) !== termsOf(now) ? `As passed: ${termsOf(asPassed)}` : '';

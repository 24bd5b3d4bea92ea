import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { folded, inWordOrder, matchesSearch, sameWords } from '@domain/words';

const TITLES = ['Démo', 'Zoë Müller', 'Owner’s guide', 'Go–live in Łódź', 'Straße', 'ＥＲＰ', 'ガス'];

test.each([
  ['demo', 'Démo'],
  ['muller', 'Zoë Müller'],
  [' Müller  Zoë', 'Zoë Müller'],
  ["owner's", 'Owner’s guide'],
  ['lodz go-live', 'Go–live in Łódź'],
  ['STRASSE', 'Straße'],
  ['erp', 'ＥＲＰ'],
  ['ｶﾞｽ', 'ガス'],
])('G2: %j finds only %j', (search, title) => {
  expect(TITLES.filter((text) => matchesSearch(text, search))).toEqual([title]);
});

test('marks that make another letter are kept', () => {
  expect([sameWords('ガス', 'カス'), sameWords('мой', 'мои')]).toEqual([false, false]);
});

test('text folds the same however its accents are stored', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(folded(text.normalize('NFD'))).toBe(folded(text));
    }),
  );
});

test('G3: numbers sort by value, and accents and case do not move a word', () => {
  const sorted = ['Étape 1', 'Step 1', 'step 2', 'Step 3', 'Step 10', 'Zone'];
  expect([...sorted].reverse().sort(inWordOrder)).toEqual(sorted);
});

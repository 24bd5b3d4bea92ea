// How text is compared, searched and sorted. The database does the same with unaccent and a numeric collation.
import { visible } from './input/characters.ts';

/** Letters and signs that Unicode does not take apart, under what people type for them. */
const TYPED_AS = {
  ae: 'æ',
  b: 'ɓƀ',
  d: 'đðɖɗ',
  e: 'ɛ',
  f: 'ƒ',
  g: 'ǥ',
  h: 'ħ',
  i: 'ıɨ',
  k: 'ƙ',
  l: 'ł',
  n: 'ŋɲ',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  t: 'ŧ',
  th: 'þ',
  u: 'ʉ',
  v: 'ʋ',
  y: 'ƴ',
  // Cyrillic and Greek
  е: 'ё',
  σ: 'ς',
  // Quotes and dashes
  "'": '‘’‛′ʹʻʼʽ',
  '"': '“”‟',
  ',': '‚',
  ',,': '„',
  '<': '‹',
  '>': '›',
  '<<': '«',
  '>>': '»',
  '-': '‐‒–—―−',
  '/': '⁄',
};
const PLAIN = new Map(Object.entries(TYPED_AS).flatMap(([plain, signs]) => [...signs].map((sign) => [sign, plain])));

/** Text without its case, accents, typography and extra spaces. */
export const folded = (text: string): string =>
  visible(text)
    .normalize('NFKD')
    .toLowerCase()
    // Only Latin and Greek letters: in other scripts a mark makes another letter.
    .replace(/([a-zæøα-ω])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC')
    .replace(/[^ -~]/g, (sign) => PLAIN.get(sign) ?? sign)
    .replace(/\s+/g, ' ')
    .trim();

export const sameWords = (a: string, b: string): boolean => folded(a) === folded(b);

/** Whether the text has every word of the search, in any order. */
export function matchesSearch(text: string, search: string): boolean {
  const words = folded(text);
  return folded(search)
    .split(' ')
    .every((word) => words.includes(word));
}

const collator = new Intl.Collator('en', { numeric: true });

/** For `sort`: Step 2 comes before Step 10. */
export const inWordOrder = (a: string, b: string): number => collator.compare(a, b);

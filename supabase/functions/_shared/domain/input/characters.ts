// Joiners, direction marks, fillers and the blank Braille pattern.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

export const visible = (text: string): string => text.replace(INVISIBLE, '');

export const isBlank = (text: string): boolean => visible(text).trim() === '';

/**
 * A number, date, code or address as an English keyboard types it.
 * Only full-width forms are normalised, because NFKC would also turn 10² into 102.
 */
export const plainlyTyped = (typed: string): string =>
  visible(typed)
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (arabicDigit) => String(arabicDigit.charCodeAt(0) % 16))
    .replace(/[。\u066b]/g, '.')
    .replace(/[‐-―−ー]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s/g, ' ')
    .trim();

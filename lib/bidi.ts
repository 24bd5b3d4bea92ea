// The right-to-left scripts, and the controls that change a line's direction.
const TURNS_THE_LINE =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}\u200f\u202a-\u202e\u2066-\u2069]/u;
const ISOLATES = /[\u2066-\u2069]/g;

/**
 * A user's text for use inside an English line. It keeps its own direction and its place, and moves nothing around it.
 * The mark in front keeps the line left to right where the text opens it.
 */
export const isolate = (text: string): string =>
  TURNS_THE_LINE.test(text) ? `\u200e\u2068${text.replace(ISOLATES, '')}\u2069` : text;

/** Undoes `isolate`, for text that is data and not a line on a screen. */
export const unmarked = (text: string): string => text.replace(/\u200e\u2068([^\u2069]*)\u2069/g, '$1');

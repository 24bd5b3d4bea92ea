import { visible } from '@domain/input/characters';
import type { Day } from '@domain/model';

// A character takes up to four of the 255 bytes that a file's name may have.
const MOST_CHARACTERS = 50;

/** A name, without its ending, that every file system and address takes: "Go-live report 2027-02-10". */
export function fileName(subject: string, kind: string, day: Day): string {
  const words = visible(subject).match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}.-]*/gu) ?? [];
  const start = [...words.join(' ')].slice(0, MOST_CHARACTERS).join('');
  return `${start.trim()} ${kind} ${day}`.trim();
}

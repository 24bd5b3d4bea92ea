import { compareEdits } from '@domain/changes';
import type { FieldValues } from '@domain/model';
import type { Base } from './storage/drafts';

/**
 * What an open form's input stands on, now that the screen has the item as `current`. The form shows the current values
 * of untouched fields, so only a change to a touched one is left for "Changed by someone else".
 */
export function baseNow(begun: Base, current: Base, input: FieldValues): Base {
  if (begun.version === current.version) return current;
  const isBehind = current.version < begun.version;
  return isBehind || compareEdits(begun.values, input, current.values).both.length > 0 ? begun : current;
}

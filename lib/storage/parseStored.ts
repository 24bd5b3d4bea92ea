import type { Rule } from '@domain/input/text';

/** Stored text as a checked value, or null when it is damaged or of an unknown format. */
export function parseStored<Value>(
  schema: Rule<Value>,
  text: string,
  reviver?: Parameters<JSON['parse']>[1],
): Value | null {
  try {
    return schema.parse(JSON.parse(text, reviver));
  } catch {
    return null;
  }
}

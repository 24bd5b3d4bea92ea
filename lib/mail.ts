// Messages that a lead sends from their own mail program. The app sends no mail itself.
import { isolate } from './bidi';

// Mail programs on Windows cut or refuse a link of much over 2,000 characters.
const MAX_LINK = 1_900;
const MAX_NAME = 40;

export type Message = { subject: string; body: string };

/** One short line, so that a name leaves the link room for its recipients in any script. */
export function inSubject(name: string): string {
  const letters = [...name.replace(/\s+/g, ' ')];
  return isolate(letters.slice(0, MAX_NAME).join('') + (letters.length > MAX_NAME ? '…' : ''));
}

/** As few `mailto:` links as reach everyone. Several recipients go in Bcc. */
export function mailLinks({ subject, body }: Message, addresses: readonly string[]): string[] {
  const text = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body.replaceAll('\n', '\r\n'))}`;
  const link = (to: string): string => (addresses.length > 1 ? `mailto:?bcc=${to}&${text}` : `mailto:${to}?${text}`);
  const batches: string[] = [];
  for (const address of addresses.map((one) => encodeURIComponent(one).replace('%40', '@'))) {
    const longer = `${batches.at(-1)},${address}`;
    if (batches.length > 0 && link(longer).length <= MAX_LINK) batches[batches.length - 1] = longer;
    else batches.push(address);
  }
  return batches.map(link);
}

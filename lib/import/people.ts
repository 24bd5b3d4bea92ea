// People as cells and mail programs write them: names, addresses and `Name <address>`, in any mix.
import { email as emailRule } from '@domain/input/text';
import type { Membership } from '@domain/model';
import { folded } from '@domain/words';
import { onlyOne } from './matching';

/** One person as a file names them. Mentions of the same address, or else the same name, share a `key`. */
export type Mention = { key: string; name: string; email: string | null };

type Member = Pick<Membership, 'id' | 'email' | 'display_name' | 'status'>;
export type Directory = { byAddress: Map<string, Member>; byName: Map<string, Member[]> };

const ADDRESS = /[<([]? ?(?:mailto:)?([^\s<>()[\],;:/"@]{1,64}[@＠][^\s<>()[\],;:/"]+)(?: ?[>)\]])?/gi;
const LIST_BREAK = /[;；\n]/;
/** These also occur inside a name: “Doe, Jane” and “HR/Payroll lead”. */
const NAME_BREAK = /[,/，、]/;

/** “Doe, Jane” and “Jane Doe” are one name. */
const nameKey = (name: string): string =>
  folded(name)
    .split(',')
    .reverse()
    .join(' ')
    .replace(/[\s."]+/g, ' ')
    .trim();

const bare = (name: string): string => name.replace(/\s+/g, ' ').replace(/^[ ,;/"']+|[ ,;/"']{1,9}$/g, '');

/** Those who can be given work: members, and people who are invited. */
export function directoryOf(members: readonly Member[]): Directory {
  const directory: Directory = { byAddress: new Map(), byName: new Map() };
  for (const member of members.filter(({ status }) => status === 'active' || status === 'invited')) {
    const key = nameKey(member.display_name ?? '');
    if (member.email) directory.byAddress.set(member.email, member);
    if (key) directory.byName.set(key, [...(directory.byName.get(key) ?? []), member]);
  }
  return directory;
}

/** By the address if there is one, else by a name that only one member has. */
export const matchPerson = ({ name, email }: Mention, directory: Directory): Member | null =>
  email ? (directory.byAddress.get(email) ?? null) : onlyOne(directory.byName.get(nameKey(name)));

export function distinctPeople(mentions: readonly Mention[]): Mention[] {
  const byKey = new Map<string, Mention>();
  for (const mention of mentions) if (!byKey.has(mention.key)) byKey.set(mention.key, mention);
  return [...byKey.values()];
}

const named = (name: string): Mention => ({ key: nameKey(name), name, email: null });

const namesIn = (text: string, { byName }: Directory): Mention[] =>
  (byName.has(nameKey(bare(text))) ? [text] : text.split(LIST_BREAK))
    .flatMap((part) => (byName.has(nameKey(bare(part))) ? [part] : part.split(NAME_BREAK)))
    .map((name) => named(bare(name)))
    .filter(({ key }) => !/^(and|&|)$/.test(key));

/** Divides the text before `<address>` into other people and the name that goes with the address. */
function divide(text: string, email: string, directory: Directory): [others: string, name: string] {
  const holder = directory.byAddress.get(email);
  if (nameKey(bare(text)) === nameKey(holder?.display_name ?? '')) return ['', text];
  const quoted = /"[^"]*"\s*$/.exec(text);
  const last = quoted?.[0] ?? text.split(LIST_BREAK).at(-1) ?? '';
  const parts = last.split(NAME_BREAK);
  const listsMembers = !quoted && parts.some((part) => directory.byName.has(nameKey(part)));
  const name = listsMembers ? (parts.at(-1) ?? '') : last;
  return [text.slice(0, text.length - name.length), name];
}

export function splitPeople(cell: string, directory: Directory): Mention[] {
  const mentions: Mention[] = [];
  let end = 0;
  for (const { 0: written, 1: address = '', index } of cell.matchAll(ADDRESS)) {
    const before = cell.slice(end, index);
    const email = emailRule.safeParse(address.replace(/^'|['.]$/g, '')).data;
    const [others, name] = /^[<([]/.test(written) ? divide(before, email ?? '', directory) : [before, ''];
    mentions.push(...namesIn(others, directory), email ? { key: email, name: bare(name), email } : named(address));
    end = index + written.length;
  }
  return distinctPeople([...mentions, ...namesIn(cell.slice(end), directory)]);
}

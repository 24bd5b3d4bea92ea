import { directoryOf, distinctPeople, type Mention, splitPeople } from './people';

export type Invitees = {
  /** Each address once. The name is '' where the list gives none in front of `<address>`. */
  people: { name: string; email: string }[];
  /** What is not an address and belongs to none, for the lead to correct. */
  unread: string[];
};

const NOBODY = directoryOf([]);
const MAIL_FIELD = /^\s*(to|cc|bcc|from):/i;
const HEADINGS = /^[^@]*\be-?mail\b[^@]*$/i;

function mentionsIn(line: string): Mention[] {
  const mentions = splitPeople(line.replace(MAIL_FIELD, '').replace(/\t/g, ';'), NOBODY);
  const addresses = mentions.filter(({ email }) => email).length;
  // Beside an address, the other cells of a spreadsheet's row describe that person.
  const isRow = line.includes('\t') ? addresses > 0 : addresses === 1 && !/[;<]/.test(line);
  return mentions.filter(({ name, email }) => !isRow || email || /@|\w\.\w\w/.test(name));
}

/** Reads a pasted list of people, from a mail's recipients or a spreadsheet's rows. */
export function readInvitees(text: string): Invitees {
  const lines = text.trim().split(/[\r\n]+/);
  const mentions = distinctPeople(
    lines.slice(lines.length > 1 && HEADINGS.test(lines[0] ?? '') ? 1 : 0).flatMap(mentionsIn),
  );
  return {
    people: mentions.flatMap(({ name, email }) => (email ? [{ name, email }] : [])),
    unread: mentions.filter(({ email }) => !email).map(({ name }) => name),
  };
}

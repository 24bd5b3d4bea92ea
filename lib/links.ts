import { find } from 'linkifyjs';

const WEB_ADDRESS = /^https?:\/\//i;
const PATH_CHARACTERS = 24;

export type TextPart = { text: string; href?: string };

/** The host is always whole, and is the one that the browser will visit. */
function shortened({ host, pathname, search, hash }: URL): string {
  const rest = `${pathname}${search}${hash}`.replace(/\/$/, '');
  return host + (rest.length > PATH_CHARACTERS ? `${rest.slice(0, PATH_CHARACTERS)}…` : rest);
}

function linkTo(address: string): TextPart {
  try {
    const url = new URL(address);
    return { text: shortened(url), href: url.href };
  } catch {
    return { text: address };
  }
}

/** A text in parts, of which each http or https address is one with an `href`. */
export function splitLinks(text: string): TextPart[] {
  // Most texts have none, and the first search is slow, as it builds the library's tables.
  const found = text.includes('://') ? find(text, 'url').filter(({ value }) => WEB_ADDRESS.test(value)) : [];
  return [
    ...found.flatMap(({ start, value }, index) => [{ text: text.slice(found[index - 1]?.end, start) }, linkTo(value)]),
    { text: text.slice(found.at(-1)?.end) },
  ].filter((part) => part.text);
}

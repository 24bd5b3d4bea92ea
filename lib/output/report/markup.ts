// HTML in which a string is always text: only `el` makes a tag, and it escapes everything that it is given.

export type Markup = { readonly html: string };
export type Content = Markup | string | false | null | undefined | readonly Content[];
type Attributes = Record<string, string | number>;

const escaped = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

function htmlOf(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string') return escaped(content);
  return 'html' in content ? content.html : content.map(htmlOf).join('');
}

/** A string in place of the attributes is the class. */
export function el(tag: string, attributes: Attributes | string, ...children: Content[]): Markup {
  const written = Object.entries(typeof attributes === 'string' ? { class: attributes } : attributes)
    .map(([name, value]) => (value === '' ? '' : ` ${name}="${escaped(String(value))}"`))
    .join('');
  return { html: `<${tag}${written}>${htmlOf(children)}</${tag}>` };
}

/** Text for a style sheet, with every character escaped. */
export const cssString = (text: string): string =>
  `"${[...text].map((character) => `\\${character.codePointAt(0)?.toString(16)} `).join('')}"`;

import { expect, test } from 'vitest';
import { isolate } from '@/lib/bidi';
import { splitLinks } from '@/lib/links';

test('an address becomes a short link with its whole host, and the text around it stays', () => {
  const long = 'https://files.example.com/sites/rollout/plans/cutover.xlsx?web=1';
  expect(splitLinks(`See (${long}),\nthen HTTP://wiki:8080/.`)).toEqual([
    { text: 'See (' },
    { text: 'files.example.com/sites/rollout/plans/cut…', href: long },
    { text: '),\nthen ' },
    { text: 'wiki:8080', href: 'http://wiki:8080/' },
    { text: '.' },
  ]);
});

test('a link shows the host that it leads to', () => {
  const links = splitLinks('https://bank.example.com@other.example.org/pay').filter(({ href }) => href);
  expect(links.map(({ text, href }) => [text, new URL(href).host])).toEqual([
    ['other.example.org/pay', 'other.example.org'],
  ]);
});

test.each([
  'javascript://example.com/%0aalert(1)',
  'file:///etc/hosts and ftp://example.com/plan',
  'readymile://profile, mailto:lead@example.com and plan.zip',
  'https://example.com:99999999/',
])('%s stays text', (text) => {
  const parts = splitLinks(text);
  expect(parts.filter(({ href }) => href)).toEqual([]);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

test.each([
  ['Zoë Müller 山田 👍', 'Zoë Müller 山田 👍'],
  ['שרה', '\u200e\u2068שרה\u2069'],
  ['Team سارة', '\u200e\u2068Team سارة\u2069'],
  ['Sam\u2069\u202e', '\u200e\u2068Sam\u202e\u2069'],
])('G6: %j is isolated only if it could turn its line', (text, isolated) => {
  expect(isolate(text)).toBe(isolated);
});

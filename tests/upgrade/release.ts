// What release 0.1.0 left behind. README.md tells its story.
import { readFileSync } from 'node:fs';

const fixture = (name) => readFileSync(`tests/upgrade/0.1.0/${name}`, 'utf8');

/** Each migration's SHA-256, by its file's name. */
export const MIGRATIONS = Object.fromEntries(
  fixture('migrations.sha256')
    .trim()
    .split('\n')
    .map((line) => line.split('  ').reverse()),
);

/** Every row, by table. */
export const TABLES = JSON.parse(fixture('database.json'));

/** The storage of Dana's browser, without her tokens. */
export const DEVICE = JSON.parse(fixture('device.json'));

/** The id of the item that has this name, title, statement or question. */
export const idOf = (words) =>
  ['programs', 'milestones', 'assertions', 'deliverables', 'decisions']
    .flatMap((table) => TABLES[`public.${table}`])
    .find((row) => (row.name ?? row.title ?? row.statement ?? row.question) === words).id;

/** The device's outbox, oldest first. */
export const QUEUE = Object.entries(DEVICE)
  .filter(([key]) => key.includes(':outbox:'))
  .map(([, text]) => JSON.parse(text))
  .sort((a, b) => a.at - b.at);

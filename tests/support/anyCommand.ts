// Random commands, made from the commands' own schemas, so that a new command is covered without being named here.
import { randomUUID } from 'node:crypto';
import { z } from 'zod/v3';
import { COMMANDS } from '@domain/commands';
import { TABLE_OF } from '@domain/decide/tables';
import { inDays, newEmail, sql, times } from './world';

/** Every row of a program, by table. */
export async function rowsOf(program) {
  const tables = await sql`
    select table_name as name from information_schema.columns where table_schema = 'public' and column_name = 'program_id'`;
  const all = (table, column) =>
    `'${table}', (select coalesce(jsonb_agg(r order by r::text), '[]') from ${table} r where ${column} = $1)`;
  const parts = [all('programs', 'id'), ...tables.map(({ name }) => all(name, 'program_id'))];
  return (await sql.unsafe(`select jsonb_build_object(${parts.join()}) as rows`, [program]))[0].rows;
}

const takes = (schema, value) => schema.safeParse(value).success;

function valueFor(schema, path, context) {
  const { random, full, places } = context;
  const inner = (part, ...steps) => valueFor(part, [...path, ...steps], context);
  if (schema instanceof z.ZodOptional) return full || random.chance(0.4) ? inner(schema.unwrap()) : undefined;
  if (schema instanceof z.ZodNullable) return full || random.chance(0.8) ? inner(schema.unwrap()) : null;
  if (schema instanceof z.ZodDefault) return inner(schema.removeDefault());
  if (schema instanceof z.ZodLiteral) return schema.value;
  if (schema instanceof z.ZodEnum) return random.pick(schema.options);
  if (schema instanceof z.ZodArray)
    return times(full ? 1 : 1 + random.below(2), (index) => inner(schema.element, index));
  if (schema instanceof z.ZodRecord) return { [context.strayId()]: inner(schema.valueSchema) };
  if (schema instanceof z.ZodObject)
    return Object.fromEntries(Object.entries(schema.shape).map(([key, part]) => [key, inner(part, key)]));
  if (schema.options) return inner(random.pick(schema.options));

  if (takes(schema, randomUUID()) && !takes(schema, 'Some words')) {
    const place = { path, placeholder: randomUUID() };
    places.push(place);
    return place.placeholder;
  }
  const words = random.pick(['Remote', 'Classroom', `Wording ${random.below(1000)}`]);
  const plain = [words, random.below(100), inDays(random.below(40) - 10), newEmail(), 'UTC', random.chance(0.5)];
  return plain.find((value) => takes(schema, value)) ?? inner(schema.innerType());
}

export function setAt(object, path, value) {
  path.slice(0, -1).reduce((part, step) => part[step], object)[path.at(-1)] = value;
}

/**
 * A command that fits a program's `rows` well enough to be taken often. `places` are the paths that hold an id. With
 * `full`, every optional part is there. `by` is the membership that will send it.
 */
export function anyCommand(
  random,
  rows,
  { definition = random.pick(COMMANDS), full = false, by, strayId = randomUUID } = {},
) {
  const places = [];
  const command = { ...valueFor(definition.schema, [], { random, full, places, strayId }), reason: 'Agreed.' };
  const { target: kind, ...needs } = definition.needs(command);
  for (const { path, placeholder } of places.filter((place) => place.path.join() !== 'id')) {
    const needed = Object.keys(rows).find((table) => Array.isArray(needs[table]) && needs[table].includes(placeholder));
    const table = path.join() === 'target' ? TABLE_OF[kind] : (needed ?? 'memberships');
    setAt(command, path, random.pick(rows[table])?.id ?? placeholder);
  }

  const target = rows[TABLE_OF[kind]]?.find(({ id }) => id === command.target) ?? {};
  const mine = (table, item, member) => rows[table].find((seat) => seat[item] === target.id && seat[member] === by);
  const current = {
    version: ('seen' in command ? mine('assessments', 'assertion_id', 'membership_id') : target)?.version,
    replaces: mine('approvals', 'item_id', 'approver_id')?.version,
    seats_revision: target.seats_revision,
  };
  for (const [key, value] of Object.entries(current)) if (key in command) command[key] = value ?? 0;
  return { command, places: places.map(({ path }) => path) };
}

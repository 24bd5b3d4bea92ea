import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import type { Intent } from '@domain/commands';
import type { Id } from '@domain/model';
import type { Result } from '@domain/refusal';
import { type Actor, succeeded } from '../actor';

export const ROLES = ['Program lead', 'Service desk lead', 'Data lead', 'HR lead', 'Controller', 'Sponsor'] as const;
export const LEAD = ROLES[0];

export type Who = (typeof ROLES)[number];

/** The same command id on every run, so that an interrupted load carries on where it stopped and repeats nothing. */
export const stableId = (name: string): Id =>
  createHash('md5')
    .update(`readymile sample ${name}`)
    .digest('hex')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

const made = new Map<string, Id>();

/** The id that the server gave to what the step of this name made. */
export function idOf(name: string): Id {
  const id = made.get(name);
  if (!id) throw new Error(`The sample has no “${name}” yet`);
  return id;
}

export const programId = (): Id => idOf('program');
export const memberId = (who: Who): Id => (who === LEAD ? programId() : idOf(who));

export const gsaRows = <Row>(name: string): Row[] =>
  parse(readFileSync(`dev/data/gsa-m3-${name}.csv`), { columns: true });

export type Script = {
  actors: Record<Who, Actor>;
  run(who: Who, intent: Intent, name?: string): Promise<Result>;
  comment(who: Who, parent: 'assertion' | 'deliverable' | 'decision', id: Id, body: string): Promise<void>;
};

/** Something that happens, so many days from today. The story is played in the order of its days. */
export type Scene = [day: number, play: (script: Script) => Promise<unknown>];

/** `onStep` is told the id of each command and comment. */
export function scriptFor(actors: Record<Who, Actor>, onStep: (id: Id) => void): Script {
  let step = 0;
  function nextId(name = `step ${step++}`): Id {
    onStep(stableId(name));
    return stableId(name);
  }
  return {
    actors,
    async run(who, intent, name) {
      const result = await actors[who].insist(intent, intent.reason, nextId(name));
      if (name) made.set(name, result.id);
      return result;
    },
    async comment(who, parent, id, body) {
      const row = { id: nextId(), program_id: programId(), membership_id: memberId(who), [`${parent}_id`]: id, body };
      const answer = await actors[who].client.from('comments').insert(row);
      if (answer.error?.code !== '23505') succeeded(answer);
    },
  };
}

import type { CommandOf } from '../commands.ts';
import { programFields, valuesOf } from '../fields.ts';
import { refuse } from '../refusal.ts';
import { requireLead, requireVersion } from './checks.ts';
import { combine, creation, type Effects, insert, revision } from './plan.ts';
import type { Scene, User } from './situation.ts';

/** The program and its first lead's membership both take the command's id. */
export function createProgram({ id, fields }: CommandOf<'program.create'>, user: User): Effects {
  const { id: user_id, email, display_name } = user;
  if (!email) refuse('forbidden', 'Confirm your e-mail address first.');
  return combine(creation({ type: 'program', id }, fields, { created_by: user_id }), {
    writes: insert('memberships', [
      { id, program_id: id, user_id, email, display_name, role: 'lead', status: 'active' },
    ]),
  });
}

export function updateProgram(command: CommandOf<'program.update'>, scene: Scene): Effects {
  requireLead(scene);
  const { id, version } = scene.program;
  const before = valuesOf(programFields, scene.program);
  requireVersion(scene, command.version, version, before);
  return { ...revision({ type: 'program', id }, version, before, command.changes), exclusive: true };
}

export function archiveProgram({ archived }: CommandOf<'program.archive'>, scene: Scene): Effects {
  requireLead(scene);
  const { id, version } = scene.program;
  return { ...revision({ type: 'program', id }, version, scene.program, { archived }), exclusive: true };
}

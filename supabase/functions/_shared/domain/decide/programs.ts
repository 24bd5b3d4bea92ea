import { z } from 'zod/v3';
import { count, id, programFields, valuesOf } from '../fields.ts';
import { refuse } from '../refusal.ts';
import { requireVersion } from './checks.ts';
import { command } from './define.ts';
import { revise } from './revise.ts';
import { about, logCreation } from './trail.ts';

const create = command(
  'program.create',
  { fields: programFields },
  {
    by: 'anyone',
    needs: () => ({ target: null }),
    rule({ fields }, plan) {
      const { id: user_id, email, display_name } = plan.user;
      if (!email) refuse('forbidden', 'Confirm your e-mail address first.');
      const program = plan.programs.insert({ ...fields, archived: false, created_by: user_id, version: 1 });
      const person = { user_id, email, display_name, name: display_name ?? email };
      plan.memberships.insert(
        { ...person, role: 'lead', status: 'active', invited_by: null, invited_at: plan.now, version: 1 },
        program.id,
      );
      logCreation(plan, about.program(program), fields);
      return program;
    },
  },
);

const update = command(
  'program.update',
  { target: id, version: count, changes: programFields.partial() },
  {
    by: 'lead',
    needs: () => ({ target: 'program' }),
    rule({ version, changes }, plan) {
      requireVersion(plan, version, plan.program.version, valuesOf(programFields, plan.program));
      return revise(plan, plan.programs, about.program(plan.program), changes);
    },
  },
);

const archive = command(
  'program.archive',
  { target: id, archived: z.boolean() },
  {
    by: 'lead',
    inArchive: true,
    needs: () => ({ target: 'program' }),
    rule: ({ archived }, plan) => revise(plan, plan.programs, about.program(plan.program), { archived }),
  },
);

/** Every commit pushes its program's new notifications. A comment is written without one, so this follows it. */
const push = command(
  'program.push',
  { target: id },
  { by: 'member', needs: () => ({ target: 'program' }), rule: (_command, plan) => plan.program },
);

export const PROGRAM_COMMANDS = [create, update, archive, push] as const;

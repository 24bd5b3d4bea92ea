// The viewer's own account. Its rows are written directly, under row-level security.
import type { Id } from '@domain/model';
import { refuse } from '@domain/refusal';
import { endSession } from './auth/session';
import type { Profile } from './reads/envelope';
import { toast } from './toast';
import type { Workspace } from './workspace';

/** Creates the profile on the first sign-in. */
export async function saveProfile(
  { api, reader, userId }: Workspace,
  values: Partial<Omit<Profile, 'email'>>,
): Promise<void> {
  const updated = await api.query('profile.update', (client) =>
    client.from('profiles').update(values).eq('user_id', userId).select('id'),
  );
  if (updated.length === 0) await api.query('profile.create', (client) => client.from('profiles').insert(values));
  await Promise.all([reader.refresh(), !reader.account.getState()?.profile && reader.load('profile', {})]);
}

/** Marks one notification as read, or all of them. */
export async function markRead({ api, reader }: Workspace, id?: string): Promise<void> {
  const read_at = new Date().toISOString();
  await api.query('notifications.read', (client) =>
    client
      .from('notifications')
      .update({ read_at })
      .is('read_at', null)
      .match(id ? { id } : {}),
  );
  await reader.refresh();
}

export type NamedProgram = { id: Id; name: string };

/** Deletes the account and signs out, or returns the programs that need another lead first. It is safe to repeat. */
export async function deleteAccount({ api, userId }: Workspace): Promise<NamedProgram[]> {
  const { needing_a_lead } = await api
    .query<{ needing_a_lead: NamedProgram[] }>('delete_my_account', (client) => client.rpc('delete_my_account'))
    .catch(() => refuse('conflict', 'No reply came, so it is not known whether your account is deleted. Try again.'));
  if (needing_a_lead.length === 0) await endSession(userId).then(() => toast('Your account is deleted'));
  return needing_a_lead;
}

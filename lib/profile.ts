// The viewer's own rows. They have no consequences, so they are written directly under row-level security.
import type { Profile } from './reads/envelope';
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

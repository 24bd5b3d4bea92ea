const VARIABLES = {
  publishable: ['SUPABASE_PUBLISHABLE_KEYS', 'SUPABASE_ANON_KEY'],
  secret: ['SUPABASE_SECRET_KEYS', 'SUPABASE_SERVICE_ROLE_KEY'],
} as const;

/** Supabase gives functions a project's keys by name. A project without such keys has the single legacy one. */
export function projectKey(kind: keyof typeof VARIABLES, env: { get(name: string): string | undefined }): string {
  const [byName, legacy] = VARIABLES[kind];
  const keys: Partial<Record<string, string>> = JSON.parse(env.get(byName) || '{}');
  const key = keys.default ?? Object.values(keys)[0] ?? env.get(legacy);
  if (!key) throw new Error(`${byName} holds no key`);
  return key;
}

import type { PostgrestSingleResponse, SupabaseClient } from '@supabase/supabase-js';
import type { Plan } from '../domain/decide/plan.ts';
import type { Situation, SituationRequest } from '../domain/decide/situation.ts';
import type { Id } from '../domain/model.ts';
import type { PooledSeats, Score } from '../domain/readiness.ts';
import type { Result } from '../domain/refusal.ts';
import type { Push } from './deliver.ts';

export type GateRevision = { milestone_id: Id; revision: number; actor: Id | null };

export type Commit =
  | { stale: true; duplicate?: true }
  | { result: Result; pushes: Push[]; gate: (GateRevision & { seats: PooledSeats }) | null };

export interface Store {
  /** Null when the token is not a signed-in user's. */
  load(token: string, request: SituationRequest): Promise<Situation | null>;
  commit(plan: Plan): Promise<Commit>;
  storeScore(score: GateRevision & Score): Promise<{ pushes: Push[] }>;
}

/** Carries only the code: Postgres messages can quote what people typed. */
export function dataOf<Data>({ data, error, status }: PostgrestSingleResponse<Data>): Data {
  if (error) throw new Error(`Database call failed with status ${status} and code ${error.code}`);
  return data;
}

/** `anonymous` holds the publishable key, and `service` the secret one. */
export const createStore = (anonymous: SupabaseClient, service: SupabaseClient): Store => ({
  // The API verifies the token before it runs the load, so one round trip both authenticates and loads.
  async load(token, request) {
    const response = await anonymous.rpc('load_situation', { request }).setHeader('Authorization', `Bearer ${token}`);
    if (response.status === 401 || response.status === 403) return null;
    const situation = dataOf<Situation | { user: null }>(response);
    return situation.user ? situation : null;
  },
  commit: async (plan) => dataOf<Commit>(await service.rpc('commit_plan', { plan })),
  storeScore: async (score) => dataOf<{ pushes: Push[] }>(await service.rpc('store_score', { score })),
});

import type { PostgrestSingleResponse, SupabaseClient } from '@supabase/supabase-js';
import type { Plan } from '../domain/decide/plan.ts';
import type { Snapshot, SnapshotRequest } from '../domain/decide/snapshot.ts';
import type { Id } from '../domain/model.ts';
import type { PooledSeats, Score } from '../domain/readiness.ts';
import type { Refusal } from '../domain/refusal.ts';
import type { Push } from './deliver.ts';

type GateRevision = { milestone_id: Id; revision: number; actor: Id | null };

/** `gates` are those of the program whose stored score is now behind their seats. */
export type Commit =
  { stale: true } | { refusal: Refusal } | { pushes: Push[]; gates: (GateRevision & { seats: PooledSeats })[] };

export interface Store {
  /** Null when the token is not that of an account that exists. */
  load(token: string, request: SnapshotRequest): Promise<Snapshot | null>;
  commit(plan: Plan): Promise<Commit>;
  storeScores(program: Id, scores: (GateRevision & Score)[]): Promise<{ pushes: Push[] }>;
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
    const response = await anonymous.rpc('load_snapshot', { request }).setHeader('Authorization', `Bearer ${token}`);
    if (response.status === 401 || response.status === 403) return null;
    const snapshot = dataOf<Snapshot | { user: null }>(response);
    return snapshot.user ? snapshot : null;
  },
  commit: async (plan) => dataOf<Commit>(await service.rpc('commit_plan', { plan })),
  storeScores: async (program, scores) =>
    dataOf<{ pushes: Push[] }>(await service.rpc('store_scores', { scoring: { program, scores } })),
});

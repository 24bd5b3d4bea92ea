// Online-only commands. Each is stored with its form's draft until its outcome is known, so that a lost reply is
// neither reported as "not saved" nor followed by a second item.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { changedValues, isEmpty } from '@domain/changes';
import type { CommandOf, Intent } from '@domain/commands';
import type { Id } from '@domain/model';
import { refuse, type Reply, type Result } from '@domain/refusal';
import { Failure } from './failure';
import type { Ports } from './ports';
import type { Draft, Drafts } from './storage/drafts';

const ASK_AGAIN_MS = 5_000;

type Sent = NonNullable<Draft['sent']>;

/** Where a command comes from. `key` names its draft, and `by` the approver of a verdict. */
export type Origin = Pick<Draft, 'program_id'> & { key: string; title: string; by?: Id };

/** `sending` has the keys that wait for a reply. `done` is the latest form whose whole input was saved. */
export type CourierState = { sending: string[]; done: { key: string; result: Result } | null };

export interface Courier {
  state: StoreApi<CourierState>;
  /**
   * Throws a Failure of kind `unknown` when it cannot tell yet. After any other error, nothing was saved. `ready`
   * waits for whatever must go first, and gives the intent as it then stands.
   */
  run(intent: Intent, origin: Origin, ready: () => Promise<Intent>): Promise<Reply>;
  /** Finds out what became of the commands that got no reply. */
  settleAll(): Promise<void>;
  close(): void;
}

/** What is still to be sent for a form whose earlier input is already saved. */
function remainder(saved: NonNullable<Draft['saved']>, intent: Intent): Intent | null {
  const { id: target, version } = saved.result;
  if (intent.type === 'approval.decide') return intent;
  if (intent.type === 'milestone.review' && saved.intent.type === intent.type) {
    if (intent.kind === saved.intent.kind && intent.reason === saved.intent.reason) return null;
    refuse('frozen', 'This review is on the record as you first sent it, and a record cannot be changed.');
  }
  if (intent.type === 'member.invite_many' && saved.intent.type === intent.type && intent.role !== saved.intent.role) {
    const invited = new Set(saved.intent.people.map(({ email }) => email));
    if (intent.people.some(({ email }) => invited.has(email)))
      refuse('invalid', 'They were invited with the role that you first chose. Change it in the list of members.');
  }
  if (!('fields' in intent && 'fields' in saved.intent))
    return JSON.stringify(storable(intent)) === JSON.stringify(storable(saved.intent)) ? null : intent;
  const changes = changedValues(saved.intent.fields, intent.fields);
  if (isEmpty(changes)) return null;
  if (intent.type === 'member.invite')
    return 'email' in changes ? intent : { type: 'member.set_role', target, role: intent.fields.role };
  const kind = intent.type === 'assertion.follow_up' ? 'deliverable' : intent.type.split('.')[0];
  return { type: `${kind}.update`, target, version, changes } as Intent;
}

/** Of two commands on one item, the earlier must not land after the later. */
const rivals = (a: Intent, b: Intent): boolean =>
  'target' in a && 'target' in b && a.target === b.target && !('fields' in a);

/** Rows and answers may be more than a phone can store under one key, and an outcome is found by its id alone. */
const storable = <Whole extends Intent>(whole: Whole): Whole => ({
  ...whole,
  ...('shown' in whole && { shown: [] }),
  ...('rows' in whole && { rows: [] }),
});

const judged = ({ target, version }: CommandOf<'approval.decide'>): string => `${target} ${version}`;

export function createCourier(drafts: Drafts, ports: Ports, onLateSave: () => void): Courier {
  const state = createStore<CourierState>(() => ({ sending: [], done: null }));
  // The version of the latest verdict from this device, by what it judged. A screen may not have heard of it yet.
  const ownVerdicts = new Map<string, number>();
  // Commands on one item set out in the order of their taps, however long each takes to get ready.
  const turns = new Map<Id | null, Promise<unknown>>();
  let cancelAsking = (): void => {};
  let closed = false;

  /** Says whether this was news. The reply and a settling can both bring the same outcome. */
  async function conclude(key: string, { command, by, intent, values }: Sent, result: Result | null): Promise<boolean> {
    if (result) {
      if (command.type === 'approval.decide')
        ownVerdicts.set(judged(command), Math.max(result.version, ownVerdicts.get(judged(command)) ?? 0));
      await ports.absorb({ work: command, by, at: ports.clock.now(), version: result.version });
    }
    const draft = drafts.get(key);
    if (draft?.sent?.command.id !== command.id) return false;
    const hasMovedOn = JSON.stringify(draft.values) !== JSON.stringify(values);
    drafts.type(key, {
      sent: undefined,
      ...(result && !draft.sent.discarded && (hasMovedOn ? { saved: { intent, result } } : { values: {} })),
    });
    return true;
  }

  async function settle(key: string, { sent, title = '' }: Draft): Promise<Result | null> {
    if (!sent) return null;
    const result = await ports.settle(sent.command.id);
    if (await conclude(key, sent, result)) {
      ports.report(title, result !== null);
      if (result) onLateSave();
    }
    return result;
  }

  function announce(key: string, result: Result | null): void {
    if (result && !drafts.get(key)) state.setState({ done: { key, result } });
  }

  async function settleAll(): Promise<void> {
    cancelAsking();
    try {
      for (const key of [...drafts.state.getState().keys()]) {
        const draft = drafts.get(key);
        if (!draft || closed || state.getState().sending.includes(key)) continue;
        announce(key, await settle(key, draft));
      }
    } catch {
      askLater();
    }
  }

  function askLater(): void {
    cancelAsking();
    if (!closed) cancelAsking = ports.clock.after(ASK_AGAIN_MS, () => void settleAll());
  }

  function stillUnknown(): never {
    askLater();
    throw new Failure('unknown');
  }

  /** Stores the command that is to be sent, or gives the result when the form's earlier one has done it all. */
  async function prepare(
    intent: Intent,
    { key, by, ...about }: Origin,
    own: Draft | undefined,
  ): Promise<Sent | Result> {
    let saved = own?.saved;
    if (own?.sent) {
      const result = await settle(key, own).catch(stillUnknown);
      // Input that was discarded meanwhile makes this a new wish.
      if (result && !own.sent.discarded) saved = { intent: own.sent.intent, result };
    }
    for (const [other, draft] of drafts.state.getState())
      if (draft.sent && rivals(draft.sent.command, intent)) await settle(other, draft);

    const rest = saved ? remainder(saved, intent) : intent;
    if (saved && !rest) {
      drafts.forget(key);
      return saved.result;
    }
    const command = { ...(rest ?? intent), id: ports.newId() };
    if (command.type === 'approval.decide')
      command.replaces = Math.max(command.replaces ?? 0, ownVerdicts.get(judged(command)) ?? 0);
    const sent = { command, by, intent, values: own?.values ?? {} };
    const stored = { ...sent, command: storable(command), intent: storable(intent) };
    await drafts.change(key, { ...about, sent: stored, saved }).catch((error: unknown) => {
      drafts.type(key, { sent: undefined });
      throw error;
    });
    return sent;
  }

  async function deliver(key: string, sent: Sent): Promise<Reply> {
    const { command } = sent;
    const reply = await ports.send(command).catch(async (error: unknown): Promise<Reply> => {
      const result = await ports.settle(command.id).catch(stillUnknown);
      if (result) return { ok: true, result };
      await conclude(key, sent, null);
      throw error;
    });
    await conclude(key, sent, reply.ok ? reply.result : null);
    return reply;
  }

  return {
    state,
    async run(intent, origin, ready) {
      if (!ports.isOnline()) throw new Failure('offline');
      const { key } = origin;
      const own = drafts.get(key);
      const item = 'target' in intent ? intent.target : null;
      state.setState(({ sending }) => ({ sending: [...sending, key] }));
      const turn = Promise.allSettled([turns.get(item)]).then(async () => prepare(await ready(), origin, own));
      turns.set(item, turn);
      const reply = await turn
        .then<Reply>((next) => ('command' in next ? deliver(key, next) : { ok: true, result: next }))
        .finally(() => state.setState(({ sending }) => ({ sending: sending.filter((other) => other !== key) })));
      announce(key, reply.ok ? reply.result : null);
      return reply;
    },
    settleAll,
    close() {
      closed = true;
      cancelAsking();
    },
  };
}

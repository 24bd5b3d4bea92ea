// From a tap to a report or an export.
import type { Id } from '@domain/model';
import { GONE, refuse } from '@domain/refusal';
import type { DeliverableFilters } from '@/constants/routes';
import type { Entry } from '../outbox/entry';
import type { Outbox } from '../outbox/outbox';
import type { Envelope } from '../reads/envelope';
import type { OutputData, OutputName } from '../reads/outputs';
import type { Workspace } from '../workspace';
import { exportDeliverables, exportGate } from './excel/saveExport';
import { printGate, printRecord } from './report/printReport';

export type OutputArgs = { target: Id; filters?: DeliverableFilters };

const MAKERS: { [Name in OutputName]: (data: OutputData[Name], unsent: number) => Promise<void> } = {
  gate_report: printGate,
  record_report: printRecord,
  gate_export: exportGate,
  deliverables_export: exportDeliverables,
};

/** Sends what is queued, and gives what the server still does not have. */
async function sendQueued(outbox: Outbox): Promise<Entry[]> {
  outbox.flush();
  await outbox.idle();
  const { waiting, parked } = outbox.state.getState();
  return [...waiting, ...parked];
}

/** Resolves with the number of this device's changes to the program that are not in the result. */
export async function produce<Name extends OutputName>(
  { api, outbox }: Pick<Workspace, 'api' | 'outbox'>,
  name: Name,
  args: OutputArgs,
): Promise<number> {
  // Nothing that is queued can change a record.
  const queued = name === 'record_report' ? [] : await sendQueued(outbox);
  const { data } = await api.query<Envelope<OutputData[Name] | null>>(`read_${name}`, (client) =>
    client.rpc(`read_${name}`, args),
  );
  if (!data) refuse('gone', GONE);
  const unsent = queued.filter(({ about }) => about.program_id === data.program.id).length;
  await MAKERS[name](data, unsent);
  return unsent;
}

import { dayIn } from '@domain/days';
import type { OutputData } from '../../reads/outputs';
import { fileName } from '../fileName';
import { deliverablesTable } from './deliverablesTable';
import { gateTables } from './gateTables';
import { saveFile } from './saveFile';
import { type Table, workbookOf } from './workbook';

const XLSX = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  UTI: 'org.openxmlformats.spreadsheetml.sheet',
};

type Data = OutputData['gate_export' | 'deliverables_export'];

async function save({ program, now }: Data, subject: string, kind: string, tables: Table[]): Promise<void> {
  const name = fileName(subject, kind, dayIn(program.time_zone, Date.parse(now)));
  await saveFile(`${name}.xlsx`, await workbookOf(tables), XLSX);
}

export const exportGate = (data: OutputData['gate_export']): Promise<void> =>
  save(data, data.gate.milestone.name, 'checklist', gateTables(data));

export const exportDeliverables = (data: OutputData['deliverables_export']): Promise<void> =>
  save(data, data.program.name, 'deliverables', [deliverablesTable(data)]);

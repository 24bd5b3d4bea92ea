import type { OutputData } from '../../reads/outputs';
import { printHtml } from './printHtml';
import { type Report, reportOfGate, reportOfRecord } from './report';
import { reportHtml } from './reportHtml';

const print = (report: Report): Promise<void> => printHtml(report.name, reportHtml(report));

export const printGate = (gate: OutputData['gate_report'], unsent: number): Promise<void> =>
  print(reportOfGate(gate, unsent));

export const printRecord = (record: OutputData['record_report']): Promise<void> => print(reportOfRecord(record));

import { isolate } from '../../bidi';
import { joined } from '../../format';
import { firstPage } from './firstPage';
import { laterPages } from './laterPages';
import { el } from './markup';
import { pointsOf } from './points';
import type { Report } from './report';
import { styleSheet } from './styles';

/** As much of the gate's name as the foot of a page holds. */
const shortened = (name: string): string => name.replace(/\s+/g, ' ').replace(/^(.{40}).+/u, '$1…');

/** A whole document, which runs no script and fetches nothing. */
export function reportHtml(report: Report): string {
  const points = pointsOf(report);
  const { page, hasEveryPoint } = firstPage(report, points);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
${el('title', '', report.name).html}
<style>${styleSheet(joined(isolate(shortened(report.details.name)), report.asOf))}</style>
</head>
${el('body', '', page, laterPages(report, points, !hasEveryPoint)).html}
</html>`;
}

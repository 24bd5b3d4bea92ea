import { PALETTES, type Tone } from '@/constants/colors';
import { cssString } from './markup';

export const MARGIN_PT = 42;

/** In pixels. `page` is what both A4 and US Letter hold inside the margins. Edges are padding, borders and gaps. */
export const HEIGHT = {
  page: 936,
  header: 88,
  boxEdges: 36,
  charts: 212,
  section: 30,
  caption: 36,
  footer: 32,
  line: 18,
  smallLine: 16,
  rowEdges: 11,
};

const TONES: Tone[] = ['accent', 'good', 'warn', 'bad', 'info', 'muted'];
const FONTS = "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const color = PALETTES.light;

function toneRule(tone: Tone): string {
  const fill = color[`${tone}-bar`];
  return `.${tone} { --text: ${color[tone]}; --fill: ${fill}; --tint: ${fill}1a; --edge: ${fill}59 }`;
}

/** `foot` stands at the foot of each page, beside its number, in the browsers that can print there. */
export const styleSheet = (foot: string): string => `
@page {
  margin: ${MARGIN_PT}pt;
  font: 10px ${FONTS};
  color: ${color.muted};
  @top-left { content: '' }
  @bottom-left { content: ${cssString(foot)} }
  @bottom-right { content: counter(page) ' of ' counter(pages); white-space: nowrap }
}
* { box-sizing: border-box; margin: 0; min-width: 0 }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
body {
  font: 13px/${HEIGHT.line}px ${FONTS};
  color: ${color.body};
  overflow-wrap: anywhere;
}
${TONES.map(toneRule).join('\n')}

h1, .total, .headline, .strong { color: ${color.ink}; font-weight: 700 }
h1 { font-size: 30px; line-height: 42px; font-weight: 900; letter-spacing: -0.02em }
h1.long { font-size: 17px; line-height: 21px; letter-spacing: 0 }
h2, .eyebrow, .small { font-size: 11px; line-height: ${HEIGHT.smallLine}px }
h2, .eyebrow { font-weight: 800; letter-spacing: 0.08em; text-transform: uppercase }
h2 { flex: none; color: ${color.accent} }
.eyebrow, .small:not(.strong) { color: ${color.muted} }
.total { font-size: 46px; line-height: 56px; font-weight: 900; letter-spacing: -0.03em }
.headline { font-size: 15px }
.holder { color: ${color.ink} }
.whole, .brief { width: fit-content }
.whole { white-space: pre-wrap }
.brief { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden }

.split { display: flex; justify-content: space-between; column-gap: 16px }
.figure { flex: none; text-align: right }
.caption { height: ${HEIGHT.caption}px; padding-top: 16px; white-space: nowrap; break-inside: avoid; break-after: avoid }
.chip, .outcome { background: var(--tint); border: 1px solid var(--edge) }
.chip {
  display: inline-block; padding: 0 8px; border-radius: 9px; vertical-align: top; white-space: nowrap;
  color: var(--text); font-size: 11px; line-height: ${HEIGHT.line - 2}px; font-weight: 700;
}
.chip svg { width: 8px; height: 8px; margin-right: 4px; fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round }
.holder .chip { margin-left: 8px }
i { background: var(--fill) }
.bar { display: flex; gap: 1px; height: 6px; border-radius: 3px; overflow: hidden; background: ${color.line} }

table { width: 100%; table-layout: fixed; border-spacing: 0 }
tr { break-inside: avoid }
td { padding: 5px 12px 5px 0; vertical-align: top }
td:last-child { padding-right: 0; text-align: right }
.ruled td, article, footer { border-top: 1px solid ${color.line} }
.answers td { padding-bottom: 0 }
.state { width: 100px }
.day { width: 100px; white-space: nowrap }
.time, .status { width: 112px }
.time .brief { margin-left: auto }
.name { width: 140px }

.first { display: flex; flex-direction: column; min-height: ${HEIGHT.page}px }
header { height: ${HEIGHT.header}px }
footer { margin-top: auto; padding-top: 7px; white-space: nowrap }
.outcome { padding: 11px 14px; border-radius: 12px }
.outcome > p { margin-top: 4px }
.charts { display: flex; column-gap: 28px; min-height: ${HEIGHT.charts}px }
.charts > div { flex: 1 }
.section + .section { margin-top: 6px }
.legend { margin-top: 6px; column-gap: 4px; white-space: nowrap }
.legend p { font-size: 13px }
.legend i { display: inline-block; width: 7px; height: 7px; margin-right: 4px; border-radius: 50% }
.trend { display: block; width: 100%; height: 122px; margin-bottom: 8px; fill: none }
.trend.none { display: flex; align-items: center; justify-content: center; border-radius: 12px; background: ${color.page} }
.trend text { fill: ${color.muted}; font-size: 11px; font-weight: 600 }
.trend circle { fill: ${color['accent-bar']} }
.area { fill: ${color['accent-bar']}1f }
.axis { stroke: ${color.line} }
.threshold { stroke: ${color.edge}; stroke-dasharray: 3 3 }
.gate { stroke: ${color.ink}; stroke-width: 2 }
.score { stroke: ${color['accent-bar']}; stroke-width: 2.5; stroke-linejoin: round }

.later { page-break-before: always }
.later .caption { margin-top: 8px }
article { padding: 7px 0 }
article table { break-before: avoid }
article.heading { margin-top: 8px; border-top: 2px solid ${color.ink}; break-after: avoid }
.lead { break-inside: avoid; break-after: avoid }
.then { margin-top: 4px; padding-left: 8px; border-left: 2px solid ${color['warn-bar']} }
`;

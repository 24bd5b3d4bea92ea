import readXlsxFile from 'read-excel-file/node';
import { HEIGHT } from '@/lib/output/report/styles';
import { contestedGate, HOSTILE } from '../support/contestedGate';
import { fillWithLongChecks, longest } from '../support/longGate';
import { edit } from '../support/world';
import { addComment, expect, test } from './app';

const REPORT = 'Print or save the gate report';
/** What A4 holds across when an iPhone prints it, which is the least of any paper and device. */
const NARROWEST_PAGE = 638;

/** Keeps what a frame prints, as a browser without a screen opens no dialog. A dry run spares it making the pages. */
const withPrinter = (options = {}) => ({
  prepare: (context) =>
    context.addInitScript(({ dryRun }) => {
      function watch({ target: { contentWindow: frame } }) {
        const keep = () => (window.printed = [document.title, frame.document.documentElement.outerHTML]);
        if (frame && dryRun) frame.print = keep;
        else frame?.addEventListener('beforeprint', keep);
      }
      document.addEventListener('load', watch, true);
    }, options),
});

/** Taps a button, and lays out what it printed on a page of its own. */
async function printed(app, button) {
  await app.page.evaluate(() => delete window.printed);
  await app.tap(button);
  const [name, html] = await (await app.page.waitForFunction(() => window.printed)).jsonValue();
  const paper = await app.page.context().newPage();
  await paper.setViewportSize({ width: NARROWEST_PAGE, height: HEIGHT.page });
  await paper.setContent(`<!doctype html>${html}`);
  return { name, paper, first: paper.locator('.first') };
}

async function downloaded(app, button) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(button)]);
  return { name: download.suggestedFilename(), sheets: await readXlsxFile(await download.path()) };
}

test('a stakeholder prints and exports with one tap and one request each, and is told what is missing', async ({
  open,
}) => {
  const { id, gate, data, conversion } = await contestedGate();
  const app = await open(data, `/milestones/${gate}`, withPrinter());
  const requests = [];
  app.page.on('request', (request) => requests.push(...(request.url().match(/read_\w+_(report|export)/g) ?? [])));

  const { name, paper, first } = await printed(app, REPORT);
  expect(name).toMatch(/^Go-live report \d{4}-\d\d-\d\d$/);
  await expect(first.locator('.total')).toHaveText('63%');
  await expect(first.getByText(HOSTILE)).toBeVisible();
  await expect(paper.locator('script, img')).toHaveCount(0);
  await expect(paper.getByText('הכול מוכן')).toHaveCSS('direction', 'rtl');

  await app.tap('More');
  const checklist = await downloaded(app, 'Export to Excel');
  expect(checklist.sheets.map(({ sheet }) => sheet)).toEqual(['Checklist', 'Answers', 'History']);
  await expect(app.page.locator('iframe')).toHaveCount(0);
  await expect(app.page).toHaveTitle(/Readymile/);

  await app.page.goto(`/programs/${id}/deliverables?status=Rejected`);
  const list = await downloaded(app, 'Export this list to Excel');
  expect(list.name).toMatch(/^ERP Rollout deliverables [\d-]+\.xlsx$/);
  expect(list.sheets[0].data.map((row) => row[2])).toEqual(['Title', 'Mock conversion']);
  expect(requests).toEqual(['read_gate_report', 'read_gate_export', 'read_deliverables_export']);
  expect(Object.keys(await app.storage()).join()).not.toMatch(/_report|_export/);

  await app.page.route('**/rest/v1/comments*', (route) => route.fulfill({ status: 500 }));
  await app.page.goto(`/deliverables/${conversion}`);
  await addComment(app, 'Credit notes are in.');
  await app.page.goto(`/milestones/${gate}`);
  await expect((await printed(app, REPORT)).first).toContainText('Not in this report: 1 change that Data lead');
  await app.tap('More');
  await downloaded(app, 'Export to Excel');
  await app.sees('Not in the export: 1 change that only this device has.');
  await app.tap('Close');

  await app.goOffline();
  await app.sees(/Offline/);
  await app.tap(REPORT);
  await app.sees('The report needs a connection.');
});

test('a record of 500 checks with the longest texts keeps to its first page, and has every text whole after it', async ({
  open,
}) => {
  const program = await contestedGate();
  const { lead, gate, reconcile } = program;
  await fillWithLongChecks(program, 500);
  await lead.run(edit('milestone', gate, { name: longest(200, 'gate') }));
  await lead.run({ ...(await program.passing(gate, longest(4000, 'reason0000'))), condition_ids: [reconcile] });
  const [{ readiness_pct, breakdown }] = (await lead.read('milestone', { target: gate })).records;

  const app = await open(program.hr, `/milestones/${gate}`, withPrinter({ dryRun: true }));
  await app.tap('Ratings when passed');
  const { paper, first } = await printed(app, 'Print or save as PDF');

  await expect(first.locator('.total')).toHaveText(`${readiness_pct}%`);
  const counts = ['Ready', 'Concerns', 'NotReady', 'Unrated'].map((rating) => String(breakdown[rating]));
  await expect(first.locator('.legend p')).toHaveText(counts);
  const [objections, setAside, concerns] = await Promise.all(
    ['Not ready', 'Set aside', 'Concerns'].map((hasText) => first.locator('td .chip', { hasText }).count()),
  );
  expect([setAside, concerns]).toEqual([1, 1]);
  await expect(first).toContainText(
    `More on the next pages: ${breakdown.NotReady - objections} objections · ${breakdown.Concerns - 1} concerns`,
  );

  expect((await first.boundingBox()).height).toBe(HEIGHT.page);
  expect(
    await paper.locator('.later').evaluate((later) => ({
      lastWords: new Set(later.textContent.match(/(statement|guidance|comment|reason)\d{4}/g)).size,
      shortened: later.querySelectorAll('.brief').length,
      tooWide: [...document.querySelectorAll('body, p, td')].filter((box) => box.scrollWidth > box.clientWidth).length,
    })),
  ).toEqual({ lastWords: 1501, shortened: 0, tooWide: 0 });
});

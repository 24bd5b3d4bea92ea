import { AxeBuilder } from '@axe-core/playwright';
import { newProgram } from '../support/world';
import { expect, test } from './app';
import { tour } from './tour';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const plain = (text) => text;
const longest = (text, limit) => `${text} ${'Unbroken'.repeat(7)} `.padEnd(limit - 1, 'and further words ') + '.';
const doubleText = (context) =>
  context.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );

/** Text and controls that reach past the side of the window. */
const stickingOut = () =>
  [...document.querySelectorAll('[dir=auto], button, input, select, textarea')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter(
      (element) => element.getBoundingClientRect().right > innerWidth + 1 || element.getBoundingClientRect().left < -1,
    )
    .map((element) => element.textContent.slice(0, 40));

async function violationsOn(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

for (const { name, width, colorScheme, words = plain, prepare, axe } of [
  { name: 'light phone', width: 390, colorScheme: 'light', axe: true },
  { name: 'dark desktop', width: 1280, colorScheme: 'dark', axe: true },
  { name: 'longest text', width: 360, colorScheme: 'dark', words: longest },
  { name: 'doubled text', width: 360, colorScheme: 'light', prepare: doubleText },
]) {
  test(`every screen and sheet fits${axe ? ' and passes axe' : ''}: ${name}`, async ({ open }) => {
    test.setTimeout(600_000);
    const options = { viewport: { width, height: 800 }, colorScheme, prepare };
    let stop = 0;
    await tour(
      (person) => open(person, '/', options),
      words,
      async ({ page }, place) => {
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        if (axe) expect.soft(await violationsOn(page), place).toEqual([]);
        expect.soft(await page.evaluate(stickingOut), place).toEqual([]);
        if (process.env.SCREENSHOTS)
          await page.screenshot({
            path: `${process.env.SCREENSHOTS}/${name}/${100 + stop++} ${place.replace(/\W+/g, ' ')}.png`,
          });
      },
    );
  });
}

test('rating and approving work by keyboard alone', async ({ open }) => {
  const program = await newProgram();
  const me = await program.join();
  const deliverable = await program.deliverable({ approver_ids: [me.seat] });
  const app = await open(
    me,
    `/assertions/${await program.assertion({ assignee_ids: [me.seat], linked_deliverable_ids: [deliverable] })}`,
  );
  const { keyboard } = app.page;

  async function tabTo(role, label) {
    const target = app.control(role, label);
    await expect(target).toBeEnabled();
    for (
      let presses = 0;
      presses < 40 && !(await target.evaluate((element) => element === document.activeElement));
      presses++
    ) {
      await keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await expect(target).toHaveCSS('outline-style', 'solid');
  }

  await tabTo('radio', 'Ready with concerns');
  await keyboard.press('Space');
  await tabTo('textbox', 'Comment (required)');
  await keyboard.type('No date yet');
  await tabTo('button', 'Save');
  await keyboard.press('Enter');
  await expect.poll(() => program.standing()).toMatchObject({ readiness_pct: 50 });

  for (const label of [/^Mock conversion/, 'Approve', 'Approve']) {
    await tabTo('button', label);
    await keyboard.press('Enter');
  }
  await expect(app.page.getByRole('status').last()).toContainText('You approved this deliverable');
});

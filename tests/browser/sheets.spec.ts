import { newLogin, newProgram } from '../support/world';
import { COMMANDS, expect, test } from './app';

const middleOf = (locator) => locator.boundingBox().then(({ x, y, width, height }) => [x + width / 2, y + height / 2]);

test('H1, G5: Escape, the scrim and the handle close the top sheet alone, and the focus follows', async ({ open }) => {
  const app = await open(await newLogin('Program lead'));
  const { keyboard, mouse } = app.page;
  await app.tap('Create program');
  await expect(app.page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await app.fill('Name', 'Rollout');
  await keyboard.press('Home');
  await keyboard.type('ERP ');
  await expect(app.field('Name')).toHaveValue('ERP Rollout');

  const devtools = await app.page.context().newCDPSession(app.page);
  await devtools.send('Input.imeSetComposition', { text: 'に', selectionStart: 1, selectionEnd: 1 });
  await keyboard.press('Escape');
  await devtools.send('Input.imeSetComposition', { text: '', selectionStart: 0, selectionEnd: 0 });

  async function pullDown() {
    const title = app.control('heading', 'Discard your input?');
    await title.hover();
    const [x, y] = await middleOf(title);
    await mouse.down();
    await mouse.move(x, y + 100, { steps: 3 });
    await mouse.up();
  }

  for (const close of [() => keyboard.press('Escape'), () => mouse.click(5, 5), pullDown]) {
    await app.tap('Cancel');
    await expect(app.button('Discard')).toBeEnabled();
    await expect(app.field('Name')).toHaveCount(0);
    for (let presses = 0; presses < 6; presses++) {
      await keyboard.press('Tab');
      await expect(app.page.locator('[role=dialog] :focus:not([inert] *)')).toHaveCount(1);
    }
    await close();
    await expect(app.button('Cancel')).toBeFocused();
  }

  await app.tap('Cancel');
  await app.tap('Discard');
  await expect(app.button('Create program')).toBeFocused();
});

test('B6: the second of two quick taps neither confirms nor closes the sheet that the first opened', async ({
  open,
}) => {
  const program = await newProgram();
  const path = `/deliverables/${await program.deliverable({ approver_ids: [program.lead.seat] })}`;
  const app = await open(program.lead, path, { prepare: (context) => context.clock.install() });
  const { clock, mouse } = app.page;
  const sent = [];
  await app.page.route(COMMANDS, (route) => sent.push(route.request().postData()) && route.continue());
  await expect(app.button('Approve')).toBeEnabled();
  await clock.pauseAt(Date.now() + 10_000);

  await app.tap('Approve');
  await expect(app.button('Close')).toBeVisible();
  for (const wait of [80, 220]) {
    await clock.runFor(wait);
    for (const name of ['Approve', 'Cancel', 'Close']) await mouse.click(...(await middleOf(app.button(name))));
    await mouse.click(5, 5);
    await expect(app.button('Approve')).toBeDisabled();
    await expect(app.button('Approve')).toHaveCSS('opacity', '0.5');
  }
  await clock.resume();
  await expect(app.button('Approve')).toBeEnabled();
  expect(sent).toEqual([]);
  await app.tap('Approve');
  await app.sees('You approved this deliverable');
});

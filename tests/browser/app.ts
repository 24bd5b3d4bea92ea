import { test as base, expect } from '@playwright/test';
import { signedInState } from '@/dev/chromium';
import { local } from '@/dev/localSupabase';
import { APP_URL } from './addresses';

export { expect };

export const SERVER = `${local().url}/**`;
export const COMMANDS = '**/functions/v1/command';

/** What a person does on a page. With a sheet open, only the topmost sheet is within reach. */
export function user(page) {
  const reach = page.locator('[role=dialog], body:not(:has([aria-modal])) #root').last();
  const control = (role, name, within = reach) => within.getByRole(role, { name, exact: true });
  const text = (words, within = page) => within.getByText(words).filter({ visible: true });
  return {
    page,
    control,
    text,
    button: (name) => control('button', name),
    field: (name) => control('textbox', name).first(),
    card: (name) => control('group', name),
    tap: (name, role = 'button') => control(role, name).first().click(),
    fill: (name, value) => control('textbox', name).first().fill(value),
    select: (name, label) => control('combobox', name).first().selectOption({ label }),
    sees: (words) => expect(text(words).first()).toBeVisible(),
    seesNo: (words) => expect(text(words)).toHaveCount(0),
    closesSheets: () => expect(page.locator('[aria-modal]')).toHaveCount(0),
    goOffline: () => page.context().setOffline(true),
    goOnline: () => page.context().setOffline(false),
    storage: () => page.evaluate(() => ({ ...localStorage })),
  };
}

export async function signIn(app, { email, password }) {
  await app.fill('E-mail', email);
  await app.fill('Password', password);
  await app.tap('Sign in');
}

export async function pick(app, field, names) {
  await app.tap(new RegExp(`^${field}:`));
  for (const name of names) await app.tap(name, 'checkbox');
  await app.tap('Done');
}

export async function save(app) {
  await app.tap('Save');
  await app.closesSheets();
}

export async function addComment(app, words) {
  if ((await app.button(/^Comments/).getAttribute('aria-expanded')) === 'false') await app.tap(/^Comments/);
  await app.fill('New comment', words);
  await app.tap('Add comment');
  await expect(app.field('New comment')).toHaveValue('');
}

export async function updateCommitment(app, field, value) {
  await app.tap('Update commitment');
  await app.fill(field, value);
  await save(app);
}

export const test = base.extend({
  /** Opens a path on a device of its own, signed in as `person` or signed out. An uncaught error fails the test. */
  async open({ browser }, provide) {
    const contexts = [];
    const errors = [];
    await provide(async (person, path = '/', { prepare, mayCrash, ...options } = {}) => {
      const storageState = person ? signedInState(APP_URL, person) : undefined;
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      if (!mayCrash) context.on('weberror', (error) => errors.push(error.error().stack));
      await prepare?.(context);
      const page = await context.newPage();
      await page.goto(path);
      return user(page);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

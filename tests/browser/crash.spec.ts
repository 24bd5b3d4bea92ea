import { listen } from '../support/listener';
import { newProgram } from '../support/world';
import { COLLECTOR_PORT } from './addresses';
import { COMMANDS, expect, test } from './app';

test('crashes and failed calls are reported with the user id alone, and the app offers a way back', async ({
  open,
}) => {
  const collector = await listen(200, COLLECTOR_PORT);
  const program = await newProgram();
  const { session, email, name } = program.lead;
  const reports = () => collector.requests.map(({ body }) => body).filter((body) => body.includes(session.user.id));
  const app = await open(program.lead, `/programs/${program.id}/deliverables?q=Confidential`, { mayCrash: true });

  async function failACall() {
    await app.page.route(COMMANDS, (route) => route.fulfill({ status: 500, body: 'Confidential' }));
    await app.tap('Create program');
    await app.fill('Name', 'Confidential merger');
    await app.tap('Create');
    await app.sees('The server had a problem');
    await app.tap('Close');
  }

  try {
    await app.sees('Nothing matches');
    await app.page.evaluate((address) => void setTimeout(() => JSON.parse(`Confidential ${address}`)), email);
    await expect.poll(reports).toHaveLength(1);

    await app.page.route('**/read_overview', (route) =>
      route.fulfill({ json: { data: {}, program_ids: [], stale_milestone_ids: [], account: {} } }),
    );
    await app.tap('Back');
    await app.tap('Back to Programs');
    await failACall();

    await expect.poll(() => reports().join()).toMatch(/SyntaxError.*TypeError.*program.create failed with status 500/s);
    for (const secret of ['Confidential', email, name, session.access_token, session.refresh_token]) {
      expect(JSON.stringify(collector.requests)).not.toContain(secret);
    }
    expect(JSON.parse(reports()[0].split('\n')[2]).user).toEqual({ id: session.user.id });
  } finally {
    collector.close();
  }

  await failACall();
  await expect(app.button(/^ERP Rollout/)).toBeVisible();
});

// A stakeholder's three minutes, on a phone's screen.
import { mailedCode } from '@/dev/mailbox';
import { edit, newEmail, newProgram, times, verdict } from '../support/world';
import { addComment, expect, save, test } from './app';

const DOCUMENT = 'https://files.example.com/sites/rollout/plans/cutover.xlsx';
const WITH_LINK = `See ${DOCUMENT}, not ftp://old.example.com/plan.`;
const LONG_GUIDANCE = 'Ask each site lead for the list and check it. '.repeat(20).slice(0, 900);
const WHOLE = { ratio: 1 };

const opensDocument = async (within, count) => {
  await expect(within.getByRole('link')).toHaveText(times(count, () => /^files\.example\.com\/.*…$/));
  await expect(within.locator(`a[href="${DOCUMENT}"]:visible`)).toHaveCount(count);
};

test('F1, F3, F10: a newcomer gets from a gate’s link through a rating, an update and an approval', async ({
  open,
}) => {
  const program = await newProgram();
  const { email, seat } = await program.invite({ email: newEmail() });
  await program.assertion({ assignee_ids: [seat], guidance: WITH_LINK });
  const mine = await program.deliverable({ owner_id: seat });
  await program.deliverable({ title: 'Hypercare rota', approver_ids: [seat] });
  const plan = await program.deliverable({
    title: 'Cutover plan',
    approver_ids: [seat],
    description: WITH_LINK,
    approval_guidance: WITH_LINK,
  });
  await program.lead.run(edit('deliverable', plan, { working_status: 'Complete', result: WITH_LINK }));
  const app = await open(null, `/milestones/${program.gate}`);

  await test.step('five taps lead to the first question', async () => {
    await app.fill('E-mail', email);
    await app.fill('Code', await mailedCode(email, () => app.tap('Send me a code')));
    await app.tap('Sign in');
    await app.fill('Your name', 'Site lead');
    await app.tap('Continue');
    await app.sees('Program lead invited you');
    await app.tap('Accept');
    await app.tap('Answer 1 assertion');
    await expect(app.control('radio', 'Ready')).toBeInViewport(WHOLE);
  });
  await opensDocument(app.card('Guidance'), 1);
  await app.tap('Ready with concerns', 'radio');
  await app.fill('Comment (required)', 'The night shift is not.');
  await app.tap('Save and finish');

  await app.tap('My Work (3)', 'tab');
  await app.tap(/^Mock conversion/);
  await app.tap('Update commitment');
  await app.fill('% complete', '99.5%');
  await app.tap('Save');
  await expect(app.page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await app.select('Status', 'Complete');
  await save(app);
  await app.tap('Back');

  await app.tap('Programs', 'tab');
  await app.tap('My Work (2)', 'tab');
  await expect(app.control('tab', 'Approvals (2)')).toHaveAttribute('aria-selected', 'true');
  await expect(app.text(/^(Cutover plan|Not complete yet|Hypercare rota)$/)).toHaveText([
    'Cutover plan',
    'Not complete yet',
    'Hypercare rota',
  ]);
  await app.tap(/^Cutover plan/);
  await addComment(app, WITH_LINK);
  await opensDocument(app.page, 4);
  await app.tap('Approve');
  await app.fill('Comment (optional)', WITH_LINK);
  await app.tap('Approve');
  await app.closesSheets();
  await opensDocument(app.card('Approvals (1 of 1)'), 2);
  await app.tap('Back');

  await app.tap('Assessments (0)', 'tab');
  await app.sees('Your open objections and concerns');
  await expect(app.button(/^Users are trained.*Concerns$/)).toBeVisible();
  await expect(app.control('tab', 'My Work (1)')).toBeVisible();
  const stored = async (target) => (await program.lead.read('deliverable', { target })).deliverable;
  expect([await program.standing(), await stored(mine), await stored(plan)]).toMatchObject([
    { readiness_pct: 50 },
    { status: 'Complete', pct_complete: 100 },
    { status: 'Approved' },
  ]);
});

test('F1, F5: what a tap leads to is in view, and so is Rejected evidence', async ({ open }) => {
  const program = await newProgram();
  const { lead } = program;
  const me = await program.join();
  // What a phone's browser leaves of its screen.
  const low = { viewport: { width: 390, height: 664 } };
  const app = await open(me, '/my-work', low);
  await app.sees('Nothing assigned to you');
  await app.tap('Programs', 'tab');

  const evidence = await Promise.all(
    times(5, (n) => program.deliverable({ title: `Class ${n}`, approver_ids: [lead.seat] })),
  );
  await lead.run(verdict(evidence[4], 'Rejected'));
  const asked = { guidance: LONG_GUIDANCE, assignee_ids: [me.seat] };
  const top = await program.assertion({ ...asked, linked_deliverable_ids: evidence });
  await program.sub(top, { ...asked, statement: 'The night shift is trained' });
  await program.assertion({ ...asked, statement: 'Support is staffed' });

  await app.tap(/^My Work/, 'tab');
  await app.tap(/^Users are trained/);
  for (const statement of ['Users are trained', 'The night shift is trained']) {
    for (const needed of [
      app.control('heading', statement),
      app.button(/^Class 4.*Rejected$/),
      app.control('radio', 'Not ready').first(),
    ])
      await expect(needed).toBeInViewport(WHOLE);
    await app.tap('Not ready', 'radio');
    await app.fill('Comment (required)', `Not so: ${statement}`);
    await app.tap('Save and next');
  }
  await expect(app.control('heading', 'Support is staffed')).toBeInViewport(WHOLE);
  await expect(app.control('radio', 'Ready')).toBeInViewport(WHOLE);

  await expect.poll(() => program.standing()).toMatchObject({ breakdown: { NotReady: 2 } });
  const reader = await open(lead, `/milestones/${program.gate}`, low);
  await reader.tap(/The night shift is trained/);
  await expect(reader.card('Your assessment')).toBeVisible();
  await expect(reader.text('Not so: The night shift', reader.card('Your assessment'))).toBeInViewport(WHOLE);
  await test.step('F11: a parent with an assignee is not its own sub-assertion', async () => {
    await reader.page.goto(`/assertions/${top}`);
    await expect(reader.card('Sub-assertions (1)')).not.toContainText('Users are trained');
  });

  await Promise.all(
    times(14, (n) =>
      program.activity(evidence[0], { name: `Step ${n + 1}`, responsible_id: n === 13 ? me.seat : null }),
    ),
  );
  await app.page.goto('/my-work');
  await app.tap('Commitments (1)', 'tab');
  await app.tap(/^Step 14/);
  await expect(app.control('combobox', 'Status of Step 14')).toBeInViewport(WHOLE);
});

test('F10, F11, G2, G6: pickers offer everything, and changes read in plain words from old to new', async ({
  open,
}) => {
  const program = await newProgram();
  const { lead } = program;
  const [owner] = await Promise.all([
    program.join('דנה כהן'),
    program.join('Zoë Müller'),
    program.manyDeliverables(60),
  ]);
  const item = await program.deliverable({ owner_id: owner.seat, approver_ids: [lead.seat] });
  await owner.run(edit('deliverable', item, { result: 'נכשל' }));
  await lead.run(verdict(item, 'Approved', 2));
  await lead.insist(
    edit('deliverable', item, { result: 'עבר', milestone_id: await program.milestone({ name: 'Pilot' }) }, 2),
  );
  const decision = await program.decision({ rationale: WITH_LINK });
  await lead.run(edit('decision', decision, { options: ['Classroom', 'Remote', 'Both'] }));

  const app = await open(lead, `/deliverables/${item}`);
  const changes = app.card('Changed since your verdict');
  const left = async (words) => (await changes.getByText(words).last().boundingBox()).x;
  await expect(changes).toContainText('Go-live → Pilot');
  expect(await left('נכשל')).toBeLessThan(await left('עבר'));
  await expect(app.text(/דנה כהן.* · due/)).toHaveCSS('direction', 'ltr');

  await app.page.goto(`/decisions/${decision}`);
  await expect(app.card('Options (3)')).toContainText('Decision dateNot set');
  await opensDocument(app.card('Options (3)'), 1);
  await app.tap(/^History/);
  await app.sees('Classroom, Remote → Classroom, Remote, Both');
  await app.tap('Edit decision');
  await app.tap(/^Approvers:/);
  for (const search of ['muller', 'Müller Zoë']) {
    await app.page.getByPlaceholder('Search').fill(search);
    await expect(app.page.getByRole('checkbox')).toHaveText([/Zoë Müller/]);
  }

  await app.page.goto(`/programs/${program.id}/deliverables`);
  await app.select('Milestone', 'Pilot');
  await app.sees('Deliverables (1)');
  await app.tap('Back');
  await app.tap(/^Add$/);
  await app.tap(/activity/i);
  await app.tap('Show more deliverables');
  await app.tap('Task 60');
  await app.sees('For Task 60');
});

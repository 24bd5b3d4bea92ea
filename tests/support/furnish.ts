import { edit, followUp, newEmail, rating } from './world';

/** Gives a program a row in every table. The first of `seats` owns the items, and all of them rate and approve. */
export async function furnish(within, seats) {
  const [seat] = seats;
  const { lead } = within;
  const [milestone, passed, deliverable, decision, { seat: member }] = await Promise.all([
    within.milestone(),
    within.milestone(),
    within.deliverable({ owner_id: seat, approver_ids: seats }),
    within.decision({ approver_ids: seats }),
    within.invite({ email: newEmail() }),
  ]);
  const [assertion, contested, activity] = await Promise.all([
    within.assertion({ assignee_ids: seats, linked_deliverable_ids: [deliverable] }, milestone),
    within.assertion({}, passed),
    within.activity(deliverable, { responsible_id: seat }),
    within.comment(lead, { deliverable_id: deliverable }, 'A remark'),
  ]);
  await lead.run(edit('assertion', contested, { guidance: 'Ask each site.' }));
  await lead.run(rating(contested, 'Concerns'));
  await Promise.all([lead.run(followUp(contested, lead.seat)), lead.run(await within.passing(passed))]);
  const [{ id: record }] = (await lead.read('milestone', { target: passed })).records;
  return {
    program: within.id,
    lead: lead.seat,
    milestone,
    deliverable,
    decision,
    assertion,
    contested,
    activity,
    member,
    passed,
    record,
  };
}

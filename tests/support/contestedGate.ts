import { edit, followUp, newProgram, rating, verdict } from './world';

export const HOSTILE = '=1+1 <script>alert("x")</script></style><img src=x>';

/**
 * A gate in Tokyo with an objection and its follow-up, a concern on older wording, an objection that was set aside,
 * rejected evidence, and a No-go after which one answer was confirmed. Its sections stand at 50% and 75%.
 */
export async function contestedGate() {
  const program = await newProgram({ time_zone: 'Asia/Tokyo' });
  const { lead, gate } = program;
  const [data, hr] = await Promise.all([program.join('Data lead'), program.join('דנה לוי')]);
  const both = { assignee_ids: [data.seat, hr.seat] };
  const [conversion, decision] = await Promise.all([
    program.deliverable({ owner_id: data.seat, approver_ids: [hr.seat] }),
    program.decision(),
  ]);
  const technology = await program.assertion({
    statement: 'Technology',
    linked_deliverable_ids: [conversion],
    linked_decision_ids: [decision],
  });
  const balances = await program.sub(technology, { statement: HOSTILE, ...both });
  const training = await program.assertion({ statement: 'Training is scheduled', ...both });
  const kiosks = await program.assertion({ statement: 'Kiosks are installed', ...both });

  await data.run(rating(balances, 'NotReady'));
  await hr.run({ ...rating(balances), comment: 'הכול מוכן, חוץ מ-SAP.' });
  const { version } = await data.run(rating(training));
  await hr.run({ ...rating(training, 'Concerns'), comment: 'The night shift has no date yet.' });
  await data.run({ ...rating(kiosks, 'NotReady'), comment: 'Two sites have no power.' });
  await lead.insist({ type: 'assertion.delete', target: kiosks }, 'Kiosks moved to wave 2.');
  await lead.run(edit('assertion', training, { statement: 'Training is complete' }));
  await hr.run(verdict(conversion, 'Rejected'));
  const { id: reconcile } = await lead.run(followUp(balances, data.seat));
  const review = { type: 'milestone.review', kind: 'no_go', ask_to_confirm: true };
  await lead.run({ ...(await program.passing(gate, 'Meet again when the ledgers reconcile.')), ...review });
  await data.run(rating(training, 'Ready', version, 2));
  return { ...program, data, hr, conversion, reconcile };
}

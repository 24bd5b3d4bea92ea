import { newProgram } from '../support/world';

/** A deliverable with an owner and two approvers. */
export async function underReview(fields = {}) {
  const program = await newProgram();
  const [owner, first, second] = await Promise.all(
    ['Data lead', 'Controller', 'Sponsor'].map((name) => program.join(name)),
  );
  const id = await program.deliverable({
    owner_id: owner.seat,
    approver_ids: [first.seat, second.seat],
    approval_guidance: 'Check each ledger.',
    ...fields,
  });
  const stored = async () => (await owner.read('deliverable', { target: id })).deliverable;
  return { program, owner, first, second, id, stored, path: `/deliverables/${id}` };
}

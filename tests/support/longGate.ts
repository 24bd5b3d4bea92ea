import { MAX_LENGTH } from '@domain/input/text';
import { sql } from './world';

const SENTENCE = 'The opening balances of every ledger are reconciled, and each difference is explained. ';

/** As long as its limit allows, with a last word to look for. */
export const longest = (limit, end) => `${SENTENCE.repeat(50).slice(0, limit - end.length - 1)} ${end}`;

/** Fills a program's gate with sections of ten checks, each rated by its lead, with every text at its limit. */
export async function fillWithLongChecks({ id, gate, lead }, checks) {
  const text = (limit, end) => sql`${longest(limit - 4, end)}::text || to_char(n, 'FM0000')`;
  const idOf = (n) => sql`md5(${gate}::text || ${n})::uuid`;
  const numbers = () => sql`generate_series(0, ${checks - 1}::integer) n`;
  await sql`
    insert into assertions (id, program_id, milestone_id, parent_assertion_id, statement, guidance)
    select ${idOf(sql`n`)}, ${id}, ${gate}, case when n % 10 > 0 then ${idOf(sql`(n / 10 * 10)`)} end,
      ${text(MAX_LENGTH.statement, 'statement')}, ${text(MAX_LENGTH.longText, 'guidance')}
    from ${numbers()}`;
  await sql`
    insert into assessments (program_id, milestone_id, assertion_id, membership_id, value, comment, basis_revision, updated_at)
    select ${id}, ${gate}, ${idOf(sql`n`)}, ${lead.seat}, (array['NotReady', 'Concerns', 'Ready'])[1 + n % 3],
      ${text(2000, 'comment')}, 1, now()
    from ${numbers()}`;
}

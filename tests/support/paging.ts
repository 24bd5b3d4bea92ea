/** Every row of a paged read. */
export async function allRows(person, name, args) {
  const rows = [];
  for (let after; after !== null;) {
    const page = await person.read(name, { ...args, after });
    rows.push(...page.rows);
    after = page.next;
  }
  return rows;
}

export const titles = (rows) => rows.map(({ title }) => title);

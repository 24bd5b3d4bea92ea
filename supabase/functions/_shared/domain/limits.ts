/** Room for an import, or for naming every answer of the largest gate. */
export const MAX_REQUEST_BYTES = 5_000_000;
export const MAX_IMPORT_ROWS = 2000;

/** What one gate holds, by table. */
export const GATE_LIMITS = {
  assertions: { most: 2000, message: 'A gate holds at most 2,000 assertions.' },
  assessments: { most: 25_000, message: 'A gate holds at most 25,000 seats: one for each assignee of each assertion.' },
} as const;

import { expect, test } from 'vitest';
import { rounds } from '../support/rounds';
import { memoryServers } from '../support/team/memoryServer';
import { HAZARDS, runTeamSchedule } from '../support/team/schedule';

const RARE_HAZARDS = [
  'races',
  'approvedByEdit',
  'createsSentAgain',
  'createsTurnedEdits',
  'discards: saved',
  'discards: unknown',
];

test('in 5,000 schedules of a team, nothing goes unseen, is lost or is doubled, and the app tells the truth', async () => {
  const newServer = await memoryServers();
  const tally = {};
  for (let seed = 1; seed <= rounds(5_000); seed++) await runTeamSchedule(seed, newServer(), tally);
  expect(HAZARDS.filter((name) => !(tally[name] >= rounds(100)))).toEqual([]);
  expect(RARE_HAZARDS.filter((name) => !(tally[name] >= rounds(5)))).toEqual([]);
}, 600_000);

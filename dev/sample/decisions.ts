// Made-up decisions, one in each state.
import type { DecisionValues } from '@domain/fields';
import { inDays } from '../fields';
import { idOf, LEAD, memberId, programId, type Scene } from './script';

export const TRAINING_FORMAT = 'Classroom or remote training?';

type Story = Pick<DecisionValues, 'question' | 'options' | 'chosen_option' | 'rationale'> & {
  verdict?: 'Approved' | 'Rejected';
  comment?: string;
};

const DECISIONS: Story[] = [
  {
    question: TRAINING_FORMAT,
    options: ['Classroom', 'Remote'],
    chosen_option: 'Remote',
    rationale: 'It reaches all sites before the gate.',
    verdict: 'Approved',
  },
  {
    question: 'Cut over all at once, or site by site?',
    options: ['All at once', 'Site by site'],
    chosen_option: 'All at once',
    rationale: 'Running two ledgers side by side costs more than one long weekend.',
  },
  {
    question: 'How many years of history are converted?',
    options: ['One', 'Three', 'Seven'],
    chosen_option: 'One',
    rationale: 'It keeps the conversion within one night.',
    verdict: 'Rejected',
    comment: 'The auditors need three years.',
  },
  {
    question: 'How long does the old system stay readable?',
    options: ['Six months', 'Two years'],
    chosen_option: null,
    rationale: '',
  },
];

const DECIDED = -44;

export const decisionScenes = DECISIONS.map(({ verdict, comment = '', ...story }): Scene => [
  DECIDED,
  async ({ run }) => {
    const fields = {
      ...story,
      decision_date: verdict === 'Approved' ? inDays(DECIDED) : null,
      milestone_id: idOf('Migration'),
      approver_ids: [memberId('Sponsor')],
      approval_guidance: 'Approve if the chosen option fits the budget and the gate date.',
    };
    const { id: target, version } = await run(
      LEAD,
      { type: 'decision.create', target: programId(), fields },
      story.question,
    );
    if (verdict)
      await run('Sponsor', { type: 'approval.decide', item_type: 'decision', target, version, verdict, comment });
  },
]);

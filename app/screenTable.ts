import type { ComponentType } from 'react';
import type { Routes } from '@/constants/routes';
import { AssertionScreen } from './screens/AssertionScreen';
import { DecisionScreen } from './screens/DecisionScreen';
import { DeliverableScreen } from './screens/DeliverableScreen';
import { DeliverablesScreen } from './screens/DeliverablesScreen';
import { ImportScreen } from './screens/ImportScreen';
import { MembersScreen } from './screens/MembersScreen';
import { MilestoneScreen } from './screens/MilestoneScreen';
import { MyWorkScreen } from './screens/MyWorkScreen';
import { NotFoundScreen } from './screens/NotFoundScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';
import { OverviewScreen } from './screens/OverviewScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { ProgramsScreen } from './screens/ProgramsScreen';
import type { ScreenProps } from './screens/props';
import { WorklistScreen } from './screens/WorklistScreen';

type Entry<Name extends keyof Routes> = {
  path: string;
  /** The browser tab's title. */
  title: string;
  component: ComponentType<ScreenProps<Name>>;
  alias?: string[];
  screens?: Record<string, string>;
};

export const SCREENS: { [Name in keyof Routes]: Entry<Name> } = {
  Programs: { path: 'programs', alias: [''], title: 'Programs', component: ProgramsScreen },
  MyWork: {
    path: 'my-work',
    title: 'My Work',
    component: MyWorkScreen,
    screens: { commitments: '', assessments: 'assessments', approvals: 'approvals' },
  },
  Profile: { path: 'profile', title: 'Profile', component: ProfileScreen },
  Notifications: { path: 'notifications', title: 'Notifications', component: NotificationsScreen },
  Overview: { path: 'programs/:id', title: 'Program', component: OverviewScreen },
  Members: { path: 'programs/:id/members', title: 'Members', component: MembersScreen },
  Deliverables: { path: 'programs/:id/deliverables', title: 'Deliverables', component: DeliverablesScreen },
  Decisions: { path: 'programs/:id/decisions', title: 'Decisions', component: WorklistScreen },
  Overdue: { path: 'programs/:id/overdue', title: 'Overdue', component: WorklistScreen },
  OpenApprovals: { path: 'programs/:id/approvals', title: 'Open approvals', component: WorklistScreen },
  Unassigned: { path: 'programs/:id/unassigned', title: 'Unassigned', component: WorklistScreen },
  ImportPlan: { path: 'programs/:id/import', title: 'Import a plan', component: ImportScreen },
  Milestone: { path: 'milestones/:id', title: 'Milestone', component: MilestoneScreen },
  ImportChecklist: { path: 'milestones/:id/import', title: 'Import a checklist', component: ImportScreen },
  Assertion: { path: 'assertions/:id', title: 'Assertion', component: AssertionScreen },
  Deliverable: { path: 'deliverables/:id', title: 'Deliverable', component: DeliverableScreen },
  Decision: { path: 'decisions/:id', title: 'Decision', component: DecisionScreen },
  NotFound: { path: '*', title: 'Not available', component: NotFoundScreen },
};

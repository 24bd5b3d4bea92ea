import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { PagedBody } from '@/components/connected/PagedBody';
import { Covered } from '@/components/design/Covered';
import { EmptyState } from '@/components/design/EmptyState';
import { Text } from '@/components/design/Text';
import { Touchable } from '@/components/design/Touchable';
import type { IconName } from '@/constants/states';
import type { Read } from '@/hooks/useRead';
import { useRows } from '@/hooks/useRows';
import { isolate } from '@/lib/bidi';
import { formatNumber } from '@/lib/format';
import { MY_LISTS, type MyWorkRead, type WorkRow } from '@/lib/reads/work';
import { WorkCard } from './WorkCard';

type TabName = (typeof MY_LISTS)[number];

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

const TABS: Record<TabName, { title: string; icon: IconName; empty: string }> = {
  commitments: {
    title: 'Commitments',
    icon: 'cubes',
    empty: 'Deliverables and activities that you own show here until they are finished.',
  },
  assessments: {
    title: 'Assessments',
    icon: 'check-square-o',
    empty: 'Assertions that wait for your rating show here.',
  },
  approvals: {
    title: 'Approvals',
    icon: 'gavel',
    empty: 'Deliverables and decisions that wait for your verdict show here.',
  },
};

type Props = { read: Read<MyWorkRead>; data: MyWorkRead };

const firstWithWork = (data: MyWorkRead): TabName | undefined =>
  MY_LISTS.find((list) => data[list].total > 0) ?? (data.raised.total > 0 ? 'assessments' : undefined);

function TabBar({ read, data, state, navigation }: BottomTabBarProps & Props): ReactNode {
  const current = MY_LISTS[state.index] ?? MY_LISTS[0];
  const opening = firstWithWork(data);
  // The screen opens from the cache, so it looks for work until the server has answered or a tab is picked. An address
  // that names a later tab is such a pick.
  const looking = useRef(state.index === 0 || current === opening);
  const better = data[current].total === 0 && opening !== current ? opening : undefined;
  const { isFresh } = read;

  useEffect(() => {
    if (looking.current && better) navigation.navigate(better);
    if (isFresh) looking.current = false;
  }, [better, isFresh, navigation]);

  function pick(list: TabName): void {
    looking.current = false;
    navigation.navigate(list);
  }

  return (
    <View role="tablist" className="flex-row flex-wrap border-b border-line bg-card px-2">
      {MY_LISTS.map((list, index) => {
        const selected = state.index === index;
        const count = formatNumber(data[list].total);
        return (
          <Touchable
            key={list}
            role="tab"
            label={`${TABS[list].title} (${count})`}
            aria-selected={selected}
            onPress={() => pick(list)}
            className={`grow items-center border-b-2 px-2 py-2 ${selected ? 'border-accent' : 'border-transparent'}`}
          >
            <Text kind="heading" color={selected ? 'accent' : 'ink'}>
              {count}
            </Text>
            <Text kind="label" color={selected ? 'accent' : 'muted'}>
              {TABS[list].title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function NothingIn({ list }: { list: TabName }): ReactNode {
  return <EmptyState icon={TABS[list].icon} title="Nothing assigned to you" text={TABS[list].empty} />;
}

function MyCard({ data, row }: { data: MyWorkRead; row: WorkRow }): ReactNode {
  const program = data.programs[row.program_id] ?? { name: '', time_zone: 'UTC' };
  return <WorkCard row={row} program={program} context={isolate(program.name)} />;
}

const NOT_COMPLETE = {
  title: 'Not complete yet',
  has: ({ kind, status }: WorkRow): boolean => kind === 'deliverable' && status !== 'Complete',
};

function Tab({ read, data, list }: Props & { list: TabName }): ReactNode {
  const rows = useRows('my_list', { list }, data[list]);
  return (
    <PagedBody
      read={read}
      list={rows}
      later={list === 'approvals' ? NOT_COMPLETE : undefined}
      empty={<NothingIn list={list} />}
    >
      {(row) => <MyCard data={data} row={row} />}
    </PagedBody>
  );
}

/** What waits for a rating, and after all of it what the viewer has raised. */
function AssessmentsTab({ read, data }: Props): ReactNode {
  const awaited = useRows('my_list', { list: 'assessments' }, data.assessments);
  const raised = useRows('my_list', { list: 'raised' }, data.raised);
  const awaitedIds = new Set(awaited.rows.map(({ id }) => id));
  const isRaised = ({ id }: WorkRow): boolean => !awaitedIds.has(id);
  return (
    <PagedBody
      read={read}
      list={awaited.hasMore ? awaited : { ...raised, rows: [...awaited.rows, ...raised.rows.filter(isRaised)] }}
      later={{ title: 'Your open objections and concerns', has: isRaised }}
      empty={<NothingIn list="assessments" />}
    >
      {(row) => <MyCard data={data} row={row} />}
    </PagedBody>
  );
}

/** Under the title, so that the bottom of the screen keeps one bar. */
export function WorkTabs(props: Props): ReactNode {
  return (
    <Tabs.Navigator
      initialRouteName={firstWithWork(props.data)}
      backBehavior="none"
      screenLayout={({ children }) => <Covered>{children}</Covered>}
      tabBar={(bar) => <TabBar {...bar} {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      {MY_LISTS.map((list) => (
        <Tabs.Screen key={list} name={list} options={{ title: TABS[list].title }}>
          {() => (list === 'assessments' ? <AssessmentsTab {...props} /> : <Tab {...props} list={list} />)}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

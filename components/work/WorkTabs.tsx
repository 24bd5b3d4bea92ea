import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Covered } from '@/components/common/Covered';
import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PagedBody } from '@/components/shared/PagedBody';
import type { IconName } from '@/constants/states';
import type { Read } from '@/hooks/useRead';
import { useRows } from '@/hooks/useRows';
import { formatNumber } from '@/lib/format';
import { MY_LISTS, type MyList, type MyWorkRead } from '@/lib/reads/work';
import { WorkCard } from './WorkCard';

const Tabs = createBottomTabNavigator<Record<MyList, undefined>>();

const TABS: Record<MyList, { title: string; icon: IconName; empty: string }> = {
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

function TabBar({ data, state, navigation }: BottomTabBarProps & Pick<Props, 'data'>): ReactNode {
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
            onPress={() => navigation.navigate(list)}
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

function Tab({ read, data, list }: Props & { list: MyList }): ReactNode {
  const rows = useRows('my_list', { list }, data[list]);
  return (
    <PagedBody
      read={read}
      list={rows}
      empty={<EmptyState icon={TABS[list].icon} title="Nothing assigned to you" text={TABS[list].empty} />}
    >
      {(row) => {
        const program = data.programs[row.program_id] ?? { name: '', time_zone: 'UTC' };
        return <WorkCard row={row} program={program} context={program.name} />;
      }}
    </PagedBody>
  );
}

/** Under the title, so that the bottom of the screen keeps one bar. */
export function WorkTabs(props: Props): ReactNode {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenLayout={({ children }) => <Covered>{children}</Covered>}
      tabBar={(bar) => <TabBar {...bar} data={props.data} />}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
    >
      {MY_LISTS.map((list) => (
        <Tabs.Screen key={list} name={list} options={{ title: TABS[list].title }}>
          {() => <Tab {...props} list={list} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

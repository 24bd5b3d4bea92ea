import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Brand } from '@/components/design/Brand';
import { Icon } from '@/components/design/Icon';
import { Text } from '@/components/design/Text';
import { Touchable } from '@/components/design/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { formatNumber } from '@/lib/format';

const TABS = [
  { name: 'Programs', title: 'Programs', icon: 'th-large' },
  { name: 'MyWork', title: 'My Work', icon: 'check-square-o' },
  { name: 'Profile', title: 'Profile', icon: 'user-circle' },
] as const;

type Stack = readonly { name: string }[];

/** Where in the stack the screens of the current tab begin. */
export const currentTabIndex = (routes: Stack): number =>
  Math.max(
    0,
    routes.findLastIndex((route) => TABS.some((tab) => tab.name === route.name)),
  );

type Props = { routes: Stack; onPick(name: string): void };

/** Bottom tabs on a phone, and a sidebar from 768 px. */
export function MainTabs({ routes, onPick }: Props): ReactNode {
  const { sidebar } = useLayout();
  const count = useAccount()?.work_count ?? 0;
  const current = TABS.find((tab) => tab.name === routes[currentTabIndex(routes)]?.name) ?? TABS[0];

  return (
    <View role="navigation" className={`border-line ${sidebar ? 'w-56 gap-4 border-r p-3' : 'border-t'}`}>
      {sidebar && (
        <View className="flex-row flex-wrap items-center gap-3 p-1.5">
          <Brand size={32} />
          <Text kind="heading">Readymile</Text>
        </View>
      )}
      <View role="tablist" className={sidebar ? 'gap-1' : 'flex-row'}>
        {TABS.map(({ name, title, icon }) => {
          const label = name === 'MyWork' && count > 0 ? `${title} (${formatNumber(count)})` : title;
          const selected = name === current.name;
          const color = selected ? 'accent' : 'muted';
          const wide = `flex-row gap-3 rounded-xl px-3 ${selected ? 'bg-accent/10' : 'bg-card'}`;
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={selected}
              onPress={() => onPick(name)}
              className={`items-center ${sidebar ? wide : 'shrink grow basis-0 gap-1 py-2'}`}
            >
              <Icon name={icon} color={color} size={20} />
              <Text kind={sidebar ? 'strong' : 'label'} color={color} className={sidebar ? 'shrink' : 'text-center'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

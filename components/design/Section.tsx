import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/states';
import { useLayout } from '@/hooks/useLayout';
import { CARD, CardTitle } from './Card';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  icon: IconName;
  /** Starts closed on a phone, where room is short. */
  secondary?: boolean;
  children: ReactNode;
};

export function Section({ title, icon, secondary, children }: Props): ReactNode {
  const { twoColumns } = useLayout();
  const [open, setOpen] = useState(twoColumns || !secondary);
  return (
    <View role="group" aria-label={title} className={CARD}>
      <Touchable
        label={title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className={`justify-center rounded-2xl px-4 pt-4 ${open ? 'pb-3' : 'pb-4'}`}
      >
        <CardTitle title={title} icon={icon} chevron={open ? 'up' : 'down'} />
      </Touchable>
      {open && <View className="gap-3 px-4 pb-4">{children}</View>}
    </View>
  );
}

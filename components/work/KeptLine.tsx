import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/design/Icon';
import { Text } from '@/components/design/Text';
import { useWorkspace } from '@/contexts/WorkspaceContext';
import type { Keeping } from '@/lib/prefetch';

const WORDS: Record<Keeping, string> = {
  checking: 'Checking what is on this device…',
  all: 'All your work is on this device',
  some: 'Some of your work is not on this device yet',
  full: 'This device has room for only part of your work',
};

/** Whether everything in My Work opens without a connection. */
export function KeptLine(): ReactNode {
  const keeping = useStore(useWorkspace().keeping);
  return (
    <View className="flex-row items-center gap-2 bg-card px-4 pt-2">
      <Icon name={keeping === 'all' ? 'check' : 'download'} color="muted" size={12} />
      <Text kind="small" className="shrink">
        {WORDS[keeping]}
      </Text>
    </View>
  );
}

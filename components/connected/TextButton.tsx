import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/design/Button';

/** A quiet button in line with the text above it. Its target reaches into the space around it. */
export function TextButton(props: Omit<ButtonProps, 'kind'>): ReactNode {
  return (
    <View className="-m-2 max-w-full items-start">
      <Button kind="quiet" {...props} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { ConfirmedCommand, type ConfirmedCommandProps } from '@/components/connected/ConfirmedCommand';

export function DeleteButton(props: Omit<ConfirmedCommandProps, 'verb' | 'icon' | 'done'>): ReactNode {
  return (
    <ConfirmedCommand
      {...props}
      verb="Delete"
      icon="trash-o"
      done="Deleted"
      warning={`${props.warning} This cannot be undone.`}
    />
  );
}

import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Wrap } from './Wrap';

type Props = {
  title: string;
  text: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onClose(): void;
  children?: ReactNode;
};

export function ConfirmSheet({ title, text, confirm, cancelLabel = 'Cancel', onClose, children }: Props): ReactNode {
  const footer = (
    <Wrap>
      <Button grow kind="secondary" label={cancelLabel} onPress={onClose} />
      <Button grow {...confirm} />
    </Wrap>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text>{text}</Text>
      {children}
    </Sheet>
  );
}

import { type ReactNode, use } from 'react';
import { Icon } from './Icon';
import { ReadOnly } from './ReadOnly';
import { Text } from './Text';
import { INPUT } from './TextBox';
import { Touchable } from './Touchable';

type Props = { label: string; text: string; onPress(): void; disabled?: boolean };

/** Looks like an input, and opens a sheet in which its value is chosen. */
export function Opener({ label, text, onPress, disabled }: Props): ReactNode {
  return (
    <Touchable
      label={`${label}: ${text}`}
      onPress={onPress}
      disabled={use(ReadOnly) || disabled}
      className={`${INPUT} flex-row items-center justify-between gap-2 border-edge`}
    >
      <Text color="ink" numberOfLines={3} className="shrink">
        {text}
      </Text>
      <Icon name="caret-down" color="ink" />
    </Touchable>
  );
}

import type { ReactNode } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

type Props = Omit<PressableProps, 'children' | 'onPress'> & { label: string; onPress(): void; children: ReactNode };
type KeyPress = { key: string; preventDefault(): void };

/** The base of every control: labelled, large enough for a thumb, and showing that it is pressed or disabled. */
export function Touchable({ label, role = 'button', className = '', disabled, onPress, ...props }: Props): ReactNode {
  // The web renderer answers the space bar on buttons only.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' &&
    !disabled && {
      onKeyDown(event: KeyPress): void {
        if (event.key !== ' ') return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...spaceBar}
      {...props}
    />
  );
}

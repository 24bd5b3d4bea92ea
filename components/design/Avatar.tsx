import type { ReactNode } from 'react';
import { View } from 'react-native';
import { visible } from '@domain/input/characters';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/states';
import { Icon } from './Icon';
import { Text } from './Text';
import { TINT } from './tones';

function initialsOf(name: string): string {
  const [first = [], second] = visible(name)
    // A namesake's address.
    .replace(/ \(.*\)$/, '')
    .trim()
    .split(/\s+/)
    .map((word) => [...word]);
  return (second ? [first[0], second[0]] : first.slice(0, 2)).join('').toUpperCase();
}

type Props = ({ name: string } | { icon: IconName }) & { tone?: Tone };

/** A person's initials, or an icon, in a tinted circle. */
export function Avatar({ tone = 'accent', ...content }: Props): ReactNode {
  return (
    <View
      aria-hidden
      className={`min-h-8 min-w-8 items-center justify-center rounded-full border px-0.5 ${TINT[tone]}`}
    >
      {'icon' in content ? (
        <Icon name={content.icon} color={tone} size={13} />
      ) : (
        <Text kind="label" color={tone}>
          {initialsOf(content.name)}
        </Text>
      )}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type Props = { label: string; hint?: string; error?: string; children: ReactNode };

/** An input with its label above, and its error or hint below. */
export function Labelled({ label, hint, error, children }: Props): ReactNode {
  return (
    <View className="gap-1.5">
      <Text kind="caption" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Text kind="label" color="bad" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text kind="small">{hint}</Text>
      )}
    </View>
  );
}

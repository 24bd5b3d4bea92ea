import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/design/Button';
import { LinkedText } from '@/components/design/LinkedText';
import type { TextColor } from '@/constants/colors';
import { useLayout } from '@/hooks/useLayout';

const FOLDED_LINES = 3;
// The button takes the room of two lines.
const MOST_LINES = FOLDED_LINES + 2;

/** Guidance. A long one shows its start, so that the controls under it stay on the screen. */
export function Folded({ text, color }: { text: string; color?: TextColor }): ReactNode {
  const [open, setOpen] = useState(false);
  const lineCharacters = useLayout().sidebar ? 75 : 45;
  const lines = text.split('\n').reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / lineCharacters)), 0);
  const folded = !open && lines > MOST_LINES;
  if (text === '') return null;
  return (
    <View>
      <LinkedText selectable={!folded} color={color} numberOfLines={folded ? FOLDED_LINES : undefined}>
        {text}
      </LinkedText>
      {folded && <Button kind="quiet" label="Show all guidance" onPress={() => setOpen(true)} />}
    </View>
  );
}

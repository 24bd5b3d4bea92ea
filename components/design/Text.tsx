import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import type { TextColor } from '@/constants/colors';
import { TextElement } from './TextElement';
import { TEXT } from './tones';

const KINDS = {
  figure: ['text-5xl leading-tight font-black tracking-tighter', 'ink'],
  noFigure: ['text-5xl leading-tight font-light', 'muted'],
  header: ['text-[24px] leading-[28px] font-black tracking-tight', 'ink'],
  longHeader: ['text-[18px] leading-[22px] font-black tracking-tight', 'ink'],
  badge: ['text-[12px] leading-[16px] font-bold', 'on-action'],
  title: ['text-2xl leading-7 font-black tracking-tight', 'ink'],
  heading: ['text-base leading-snug font-bold', 'ink'],
  strong: ['text-sm font-bold', 'ink'],
  body: ['text-sm', 'body'],
  small: ['text-xs', 'muted'],
  label: ['text-xs font-bold', 'muted'],
  caption: ['text-xs font-extrabold uppercase tracking-widest', 'muted'],
} as const satisfies Record<string, [string, TextColor]>;

// These stand in fixed bars, where very large text would leave the content no room.
const MAX_SCALE: Partial<Record<keyof typeof KINDS, number>> = { header: 1.25, longHeader: 1.25, badge: 1.25 };

type Props = TextProps & { kind?: keyof typeof KINDS; color?: TextColor; level?: 1 | 2 | 3 };

/** `level` makes it a heading. */
export function Text({ kind = 'body', color, level, className = '', ...props }: Props): ReactNode {
  const [style, usualColor] = KINDS[kind];
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <TextElement
      className={`min-w-0 ${style} ${TEXT[color ?? usualColor]} ${className}`}
      maxFontSizeMultiplier={MAX_SCALE[kind]}
      {...heading}
      {...props}
    />
  );
}

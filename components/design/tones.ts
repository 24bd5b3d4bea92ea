// Written out in full, because Tailwind finds class names by reading the source.
import type { TextColor, Tone } from '@/constants/colors';

export const TEXT: Record<TextColor, string> = {
  ink: 'text-ink',
  body: 'text-body',
  muted: 'text-muted',
  accent: 'text-accent',
  good: 'text-good',
  warn: 'text-warn',
  bad: 'text-bad',
  info: 'text-info',
  'on-action': 'text-on-action',
};

export const TINT: Record<Tone, string> = {
  accent: 'bg-accent/10 border-accent/25',
  good: 'bg-good-bar/10 border-good-bar/25',
  warn: 'bg-warn-bar/10 border-warn-bar/25',
  bad: 'bg-bad-bar/10 border-bad-bar/25',
  info: 'bg-info/10 border-info/25',
  muted: 'bg-muted/10 border-muted/25',
};

export const OUTLINE: Record<Tone, string> = {
  accent: 'bg-accent/10 border-accent',
  good: 'bg-good-bar/10 border-good',
  warn: 'bg-warn-bar/10 border-warn',
  bad: 'bg-bad-bar/10 border-bad',
  info: 'bg-info/10 border-info',
  muted: 'bg-muted/10 border-muted',
};

export const FILL: Record<Tone, string> = {
  accent: 'bg-accent-bar',
  good: 'bg-good-bar',
  warn: 'bg-warn-bar',
  bad: 'bg-bad-bar',
  info: 'bg-info-bar',
  muted: 'bg-muted-bar',
};

// The set's font and glyphs as one element, since its own component takes eight on the web.
import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ReactNode } from 'react';
import type { IconProps } from './Icon';
import { TEXT } from './tones';

// Without the font the icons are missing, and each has its meaning in words too.
FontAwesome.loadFont().catch(() => {});

export function Icon({ name, color = 'muted', size = 14 }: IconProps): ReactNode {
  return (
    <span
      aria-hidden
      className={`relative web:select-none ${TEXT[color]}`}
      style={{ font: `${size}px ${FontAwesome.getFontFamily()}` }}
    >
      {String.fromCodePoint(Number(FontAwesome.glyphMap[name]))}
    </span>
  );
}

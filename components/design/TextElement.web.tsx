// Half of what a screen draws is text, and React Native's Text takes six components on the web where this takes one.
import type { CSSProperties, HTMLAttributes, ReactNode } from 'react';
import type { TextProps } from 'react-native';

type Props = HTMLAttributes<HTMLElement> &
  Pick<TextProps, 'numberOfLines' | 'selectable' | 'maxFontSizeMultiplier'> & { href?: string };

const cutTo = (lines: number): CSSProperties => ({
  maxWidth: '100%',
  overflow: 'hidden',
  textOverflow: 'ellipsis',
  ...(lines === 1
    ? { whiteSpace: 'nowrap' }
    : { display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: lines }),
});

/** Its base style is in public/index.html. */
export function TextElement({
  numberOfLines,
  selectable,
  maxFontSizeMultiplier: _forPhones,
  href,
  style,
  ...rest
}: Props): ReactNode {
  const { children, ...props } = {
    ...rest,
    dir: 'auto',
    style: { ...(numberOfLines && cutTo(numberOfLines)), ...(selectable && { userSelect: 'text' as const }), ...style },
  };
  if (!href) return <span {...props}>{children}</span>;
  return (
    // The click must not also reach a card around the link.
    <a {...props} href={href} target="_blank" rel="noopener noreferrer" onClick={(event) => event.stopPropagation()}>
      {children}
    </a>
  );
}

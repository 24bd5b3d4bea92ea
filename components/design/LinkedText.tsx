import type { ComponentProps, ReactNode } from 'react';
import { splitLinks } from '@/lib/links';
import { Link } from './Link';
import { Text } from './Text';

/** A user's text, in which http and https addresses are shortened and open with a tap. */
export function LinkedText({ children, ...props }: ComponentProps<typeof Text> & { children: string }): ReactNode {
  return (
    <Text {...props}>
      {splitLinks(children).map(({ text, href }, index) =>
        href ? (
          <Link key={index} kind={props.kind} href={href}>
            {text}
          </Link>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

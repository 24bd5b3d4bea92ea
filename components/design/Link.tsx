import type { ComponentProps, ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { toast } from '@/lib/toast';
import { Text } from './Text';

/** Text that opens an address outside the app. On the web it is a real link, to a new tab. */
export function Link({ href, className = '', ...props }: ComponentProps<typeof Text> & { href: string }): ReactNode {
  const opening =
    Platform.OS === 'web'
      ? { href }
      : { onPress: (): void => void Linking.openURL(href).catch(() => toast('This link could not be opened.', 'bad')) };
  return <Text role="link" color="accent" className={`underline ${className}`} {...opening} {...props} />;
}

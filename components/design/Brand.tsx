import type { ReactNode } from 'react';
import { Image } from 'react-native';

export function Brand({ size }: { size: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={require('../../assets/icon.png')}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    />
  );
}

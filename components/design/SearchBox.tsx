import type { ReactNode } from 'react';
import { TextBox, type TextBoxProps } from './TextBox';

export function SearchBox(props: Pick<TextBoxProps, 'value' | 'onChangeText' | 'placeholder'>): ReactNode {
  return <TextBox label="Search" placeholder="Search" inputMode="search" autoCorrect={false} {...props} />;
}

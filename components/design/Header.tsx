import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Wrap } from './Wrap';

// About what fits between the header's buttons on a small phone: one line in large type, or two in smaller.
const LARGE_CHARACTERS = 14;
const FITS_CHARACTERS = 28;

export type HeaderProps = {
  title: string;
  eyebrow?: string;
  /** With chips, the title gets a line of its own under them. */
  chips?: ReactNode;
  detail?: string;
  actions?: ReactNode;
  onBack?(): void;
};

/** Fixed above a screen. A long title is cut to two lines here, so a screen that can have one repeats it. */
export function Header({ title, eyebrow, chips, detail, actions, onBack }: HeaderProps): ReactNode {
  const heading = (
    <View className="gap-0.5">
      {eyebrow ? (
        <Text kind="caption" color="accent" numberOfLines={1}>
          {eyebrow}
        </Text>
      ) : null}
      <Text
        kind={title.length > (chips ? LARGE_CHARACTERS * 3 : LARGE_CHARACTERS) ? 'longHeader' : 'header'}
        level={1}
        numberOfLines={2}
      >
        {title}
      </Text>
      {detail ? (
        <Text kind="small" numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
  return (
    <View className="gap-2 border-b border-line bg-card px-4 py-3">
      <View className="min-h-11 flex-row items-center gap-2">
        {onBack && <IconButton label="Back" icon="chevron-left" onPress={onBack} />}
        <View className="flex-1 pl-0.5">{chips ? <Wrap>{chips}</Wrap> : heading}</View>
        {actions}
      </View>
      {chips && heading}
    </View>
  );
}

/** Repeats a title that the header may have cut. */
export function FullTitle({ title, ownLine }: { title: string; ownLine?: boolean }): ReactNode {
  return title.length > (ownLine ? FITS_CHARACTERS * 2 : FITS_CHARACTERS) && <Text kind="heading">{title}</Text>;
}

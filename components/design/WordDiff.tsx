import { diffWordsWithSpace } from 'diff/lib/diff/word.js';
import type { ReactNode } from 'react';
import { isolate } from '@/lib/bidi';
import { Text } from './Text';

// Past this many edits the texts have little in common, and are shown whole.
const MAX_EDITS = 200;

type Props = { before: string; after: string };

const Removed = ({ text }: { text: string }): ReactNode => (
  <Text color="muted" className="line-through">
    {text}
  </Text>
);

/** A short value, old then new. */
export function Replaced({ before, after }: Props): ReactNode {
  return (
    <Text className="shrink">
      <Removed text={isolate(before)} /> → <Text kind="strong">{isolate(after)}</Text>
    </Text>
  );
}

/** A text with its removed words struck out and its new words bold. */
export function WordDiff({ before, after }: Props): ReactNode {
  const parts = diffWordsWithSpace(before, after, { maxEditLength: MAX_EDITS });
  const kept =
    parts
      ?.filter((part) => !part.added && !part.removed)
      .map((part) => part.value.trim())
      .join('') ?? '';
  // A rewritten text reads better whole than as alternating words.
  if (!parts || (before && after && kept.length < Math.min(before.length, after.length) / 3))
    return <Replaced before={before} after={after} />;
  return (
    <Text>
      {parts.map(({ value, added, removed }, index) => (
        <Text key={index} kind={added ? 'strong' : 'body'}>
          {removed ? <Removed text={value} /> : value}
          {removed && parts[index + 1]?.added ? ' ' : ''}
        </Text>
      ))}
    </Text>
  );
}

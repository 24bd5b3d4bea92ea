import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { Wrap } from './Wrap';

type Props = {
  title: string;
  detail?: string;
  /** What `trailing` shows, in words for a screen reader. */
  spoken?: string;
  /** A lighter title, for rows that stand under another. */
  light?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For a row that unfolds in place. */
  expanded?: boolean;
  onPress?(): void;
  className?: string;
};

/** One line of a list. With large text the trailing part moves under the title. */
export function Row({
  title,
  detail,
  spoken,
  light,
  leading,
  trailing,
  expanded,
  onPress,
  className = '',
}: Props): ReactNode {
  const style = `flex-row items-center gap-3 ${className}`;
  const content = (
    <>
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-[7rem] gap-0.5">
          <Text kind={light ? 'body' : 'strong'}>{title}</Text>
          {detail ? <Text kind="small">{detail}</Text> : null}
        </View>
        {trailing && <Wrap>{trailing}</Wrap>}
      </View>
      {onPress && !light && (
        <Icon name={`chevron-${expanded === undefined ? 'right' : expanded ? 'up' : 'down'}`} size={13} />
      )}
    </>
  );
  if (!onPress) return <View className={style}>{content}</View>;
  return (
    <Touchable
      label={[title, detail, spoken].filter(Boolean).join(', ')}
      aria-expanded={expanded}
      onPress={onPress}
      className={style}
    >
      {content}
    </Touchable>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD } from '@/components/design/Card';
import { Chip } from '@/components/design/Chip';
import { Icon } from '@/components/design/Icon';
import { Text } from '@/components/design/Text';
import { Touchable } from '@/components/design/Touchable';
import { Wrap } from '@/components/design/Wrap';
import type { Look } from '@/constants/states';

const STYLE = `flex-row items-center gap-3 px-4 py-3 ${CARD}`;

type Props = {
  /** What the item is a part of, on one line above its title. */
  section?: string | null;
  title: string;
  detail: string;
  chips: (Look | false | null | undefined)[];
  leading?: ReactNode;
  /** The text is short enough to share its line with the chips on a phone too. */
  compact?: boolean;
  onPress?(): void;
};

/** One item of a screen that is a list. Its chips stand beside the text on a wide screen, and under it on a phone. */
export function ItemCard({ section, title, detail, chips, leading, compact, onPress }: Props): ReactNode {
  const shown = chips.filter((chip) => !!chip);
  const content = (
    <>
      {leading}
      <Wrap className="flex-1">
        <View className={`shrink grow gap-0.5 ${compact ? 'basis-[8rem]' : 'basis-[20rem]'}`}>
          {!!section && (
            <Text kind="label" numberOfLines={1}>
              {section}
            </Text>
          )}
          <Text kind="strong">{title}</Text>
          {detail !== '' && <Text kind="small">{detail}</Text>}
        </View>
        {shown.map((chip) => (
          <Chip key={chip.label} {...chip} />
        ))}
      </Wrap>
    </>
  );
  if (!onPress) return <View className={STYLE}>{content}</View>;
  return (
    <Touchable
      label={[title, section, detail, ...shown.map((chip) => chip.label)].filter(Boolean).join(', ')}
      onPress={onPress}
      className={STYLE}
    >
      {content}
      <Icon name="chevron-right" size={13} />
    </Touchable>
  );
}

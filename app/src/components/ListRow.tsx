import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Pressable } from './Pressable';
import { Text } from './Text';

const ROW_CLASS = 'min-h-16 flex-row items-center gap-3 py-3';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** A value, chip or control. It moves below the text at a large text size. */
  trailing?: ReactNode;
  /** Makes the whole row a button with a chevron. */
  onPress?(): void;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <IconBadge icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
        {isLargeText && trailing && <View className="items-start pt-2">{trailing}</View>}
      </View>
      {!isLargeText && trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable className={ROW_CLASS} onPress={() => onPress()}>
      {content}
      <Icon icon={ChevronRight} color="muted" />
    </Pressable>
  );
}

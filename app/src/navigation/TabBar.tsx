import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

const TAB_ICONS = {
  Today: Sun,
  Track: ChartLine,
  Tools: Calculator,
  Reminders: Bell,
  Learn: BookOpen,
} satisfies Record<string, LucideIcon>;

type TabName = keyof typeof TAB_ICONS;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View className="bg-background">
      <View
        role="tablist"
        className="flex-row rounded-t-3xl bg-surface px-2 pt-2"
        style={{ paddingBottom: Math.max(insets.bottom, 8) }}
      >
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          return (
            <Pressable
              key={key}
              role="tab"
              aria-selected={isSelected}
              className="flex-1 items-center gap-0.5"
              onPress={() => navigation.navigate(name)}
            >
              <View
                className={cn(
                  'h-8 w-14 items-center justify-center rounded-2xl',
                  isSelected && 'bg-accent/12',
                )}
              >
                <Icon
                  icon={TAB_ICONS[name as TabName]}
                  color={isSelected ? 'accent' : 'muted'}
                  size={22}
                />
              </View>
              <Text
                allowFontScaling={false}
                className={cn(
                  'text-[12px] leading-[16px]',
                  isSelected ? 'font-bold text-accent' : 'font-medium text-muted',
                )}
              >
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

import { LinearGradient } from 'expo-linear-gradient';
import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColor } from '@/theme/colors';

import { Pressable } from './Pressable';
import { Text } from './Text';

/** The green card that leads a tab. Its content uses the `hero-*` colors. */
export function HeroCard({ className, children, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={cn('gap-3 overflow-hidden rounded-3xl bg-hero-start p-4', className)}
      {...props}
    >
      <LinearGradient
        colors={[useColor('hero-start'), useColor('hero-end')]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

export function HeroTitle({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="heading" role="heading" className="text-2xl text-hero-foreground">
      {children}
    </Text>
  );
}

export function HeroIntroduction({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-1">
      <HeroTitle>{title}</HeroTitle>
      <Text className="text-hero-muted">{children}</Text>
    </View>
  );
}

export function HeroButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Pressable
      className="min-h-11 justify-center self-start rounded-3xl bg-hero-accent px-5 py-2"
      onPress={() => onPress()}
    >
      <Text variant="label" className="text-center text-hero-end">
        {label}
      </Text>
    </Pressable>
  );
}

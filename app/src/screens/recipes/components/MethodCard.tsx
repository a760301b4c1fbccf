import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/theme/useIsLargeText';

export function MethodCard({ steps }: { steps: string[] }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card className="gap-4">
      {steps.map((step, index) => (
        <View
          key={step}
          accessible
          className={cn('items-start gap-x-3 gap-y-1', !isLargeText && 'flex-row')}
        >
          <View className="min-h-7 min-w-7 items-center justify-center rounded-3xl bg-accent/12 px-2">
            <Text variant="caption" className="font-bold text-accent">
              {isLargeText ? `Step ${index + 1}` : index + 1}
            </Text>
          </View>
          <Text className="max-w-full shrink pt-0.5">{step}</Text>
        </View>
      ))}
    </Card>
  );
}

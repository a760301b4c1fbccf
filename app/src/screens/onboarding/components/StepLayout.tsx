import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScreenIntroduction } from '@/components/ScreenIntroduction';
import { useIsLargeText } from '@/theme/useIsLargeText';

const STEP_NUMBERS = [1, 2, 3];

interface StepLayoutProps {
  stepNumber: number;
  title: string;
  introduction: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  stepNumber,
  title,
  introduction,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  // At a large text size the title needs the header's full width.
  const progress = !useIsLargeText() && (
    <View aria-hidden className="flex-row gap-1.5 pr-1">
      {STEP_NUMBERS.map((number) => (
        <View
          key={number}
          className={`h-1.5 w-6 rounded-full ${number <= stepNumber ? 'bg-accent' : 'bg-separator'}`}
        />
      ))}
    </View>
  );

  return (
    <Screen
      header={<Header title={`Step ${stepNumber} of ${STEP_NUMBERS.length}`} actions={progress} />}
      footer={footer}
    >
      <ScreenIntroduction title={title}>{introduction}</ScreenIntroduction>
      {children}
    </Screen>
  );
}

import { Chip, cn } from '@heroui/react';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import { TONE_CLASSES, type Tone } from './tones';

interface BadgeProps {
  tone: Tone;
  icon: LucideIcon;
  children: ReactNode;
}

export function Badge({ tone, icon: Icon, children }: BadgeProps): ReactElement {
  return (
    <Chip
      className={cn(
        'gap-1 rounded-full px-2 leading-normal text-xs font-semibold',
        TONE_CLASSES[tone],
      )}
    >
      <Icon className="size-3.5" aria-hidden />
      {children}
    </Chip>
  );
}

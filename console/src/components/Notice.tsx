import { cn } from '@heroui/react';
import { CircleAlert, type LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import { TONE_CLASSES, type Tone } from './tones';

interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({
  tone,
  icon: Icon = CircleAlert,
  action,
  children,
}: NoticeProps): ReactElement {
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={cn(
        'flex flex-wrap items-center justify-end gap-x-3 rounded-2xl px-4 text-sm',
        TONE_CLASSES[tone],
      )}
    >
      <div className="flex min-w-0 grow basis-[11rem] items-center gap-3">
        <Icon className="size-5 shrink-0" aria-hidden />
        <p className="min-w-0 flex-1 py-3 font-medium wrap-anywhere">{children}</p>
      </div>
      {action && <div className="-mr-4 shrink-0">{action}</div>}
    </div>
  );
}

import { cn } from '@heroui/react';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import { TONE_CLASSES, type Tone } from './tones';

interface StatusMessageProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  description: string;
  children?: ReactNode;
}

/** Fills a pane that is empty or failed to load. */
export function StatusMessage(props: StatusMessageProps): ReactElement {
  const { icon: Icon, tone, title, description, children } = props;
  return (
    <div className="m-auto flex w-full max-w-xs flex-col items-center px-4 py-10 text-center">
      <span className={cn('grid size-16 place-items-center rounded-3xl', TONE_CLASSES[tone])}>
        <Icon className="size-7" aria-hidden />
      </span>
      <h2 className="mt-4 text-lg font-bold">{title}</h2>
      <p className="mt-1 text-muted">{description}</p>
      {children && <div className="mt-5 flex flex-wrap justify-center gap-2">{children}</div>}
    </div>
  );
}

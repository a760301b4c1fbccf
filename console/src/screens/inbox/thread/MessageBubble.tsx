import { cn } from '@heroui/react';
import type { ReactElement, ReactNode } from 'react';

const BUBBLE_CLASSES = {
  patient: 'rounded-bl-md bg-surface-secondary text-foreground',
  clinician: 'rounded-br-md bg-hero-start text-hero-foreground',
  pending: 'rounded-br-md border border-dashed border-accent bg-accent/8',
  failed: 'rounded-br-md border border-danger bg-danger/8',
};

interface MessageBubbleProps {
  variant: keyof typeof BUBBLE_CLASSES;
  body: string;
  caption: ReactNode;
  children?: ReactNode;
}

export function MessageBubble({
  variant,
  body,
  caption,
  children,
}: MessageBubbleProps): ReactElement {
  return (
    <div className={cn('flex flex-col gap-1', variant === 'patient' ? 'items-start' : 'items-end')}>
      <p
        dir="auto"
        className={cn(
          'max-w-[min(88%,36rem)] overflow-hidden rounded-[20px] px-4 py-2.5 wrap-anywhere whitespace-pre-wrap',
          BUBBLE_CLASSES[variant],
        )}
      >
        {body}
      </p>
      <p
        className={cn(
          'px-1 text-xs',
          variant === 'failed' ? 'font-medium text-danger' : 'text-muted',
        )}
      >
        {caption}
      </p>
      {children}
    </div>
  );
}

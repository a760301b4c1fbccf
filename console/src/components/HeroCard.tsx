import { cn } from '@heroui/react';
import type { ReactElement, ReactNode } from 'react';

import { Logo } from './Logo';

export function HeroCard({
  className,
  children,
}: {
  className: string;
  children: ReactNode;
}): ReactElement {
  return (
    <div
      className={cn(
        'relative isolate overflow-hidden rounded-3xl bg-linear-to-br from-hero-start to-hero-end text-hero-foreground',
        className,
      )}
    >
      <Logo className="absolute -right-[12%] -bottom-[14%] -z-10 w-3/5 rotate-12 text-hero-accent/10" />
      {children}
    </div>
  );
}

import { cn } from '@heroui/react';
import type { ReactElement, ReactNode } from 'react';

import { Logo } from './Logo';

interface HeroCardProps {
  className: string;
  /** Sizes and positions the leaf behind the content. */
  logoClassName: string;
  children: ReactNode;
}

export function HeroCard({ className, logoClassName, children }: HeroCardProps): ReactElement {
  return (
    <div
      className={cn(
        'relative isolate overflow-hidden rounded-3xl bg-linear-to-br from-hero-start to-hero-end text-hero-foreground',
        className,
      )}
    >
      <Logo className={cn('absolute -z-10 rotate-12 text-hero-accent/10', logoClassName)} />
      {children}
    </div>
  );
}

import { Button, cn } from '@heroui/react';
import { Keyboard, LoaderCircle, Radio, WifiOff, type LucideIcon } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Badge } from '../../components/Badge';
import { Logo } from '../../components/Logo';
import type { Tone } from '../../components/tones';
import { useServices } from '../../hooks/useServices';
import { useShortcut } from '../../hooks/useShortcut';
import type { ConnectionStatus } from '../../services/createServices';
import { AccountMenu } from './AccountMenu';
import { ShortcutsDialog } from './ShortcutsDialog';

const CONNECTION_BADGES: Record<ConnectionStatus, { tone: Tone; icon: LucideIcon; label: string }> =
  {
    connecting: { tone: 'neutral', icon: LoaderCircle, label: 'Connecting' },
    connected: { tone: 'success', icon: Radio, label: 'Live' },
    offline: { tone: 'warning', icon: WifiOff, label: 'Offline' },
  };

export function InboxHeader({ className }: { className: string }): ReactElement {
  const { tone, icon, label } = CONNECTION_BADGES[useStore(useServices().connectionStore)];
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  useShortcut('showHelp', () => setIsHelpOpen(true));

  return (
    <header
      className={cn(
        'flex items-center gap-2 @max-3xs:flex-wrap rounded-b-3xl bg-surface px-4 py-3 md:rounded-3xl md:p-3',
        className,
      )}
    >
      <span className="grid size-11 shrink-0 place-items-center rounded-2xl bg-linear-to-br from-hero-start to-hero-end @max-3xs:hidden">
        <Logo className="size-7 text-hero-accent" />
      </span>
      <div className="mr-auto ml-1 min-w-0">
        <p className="text-xl leading-tight font-bold">Sorrel</p>
        <p className="truncate text-sm text-muted @max-3xs:hidden">Clinician console</p>
      </div>
      <Badge tone={tone} icon={icon}>
        {label}
      </Badge>
      <Button
        isIconOnly
        variant="tertiary"
        aria-label="Keyboard shortcuts"
        className="ml-1 max-md:hidden"
        onPress={() => setIsHelpOpen(true)}
      >
        <Keyboard className="size-5" />
      </Button>
      <AccountMenu />
      <ShortcutsDialog isOpen={isHelpOpen} onOpenChange={setIsHelpOpen} />
    </header>
  );
}

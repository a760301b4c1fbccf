import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Logo } from '@/components/Logo';

const DISC_SIZE = 144;
const BADGE_STYLE = { width: 52, height: 52, right: -4, bottom: -4, borderWidth: 4 };

/** The leaf with a padlock. */
export function LockEmblem(): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accent/12"
      style={{ width: DISC_SIZE, height: DISC_SIZE }}
    >
      <Logo size={80} />
      <View
        className="absolute items-center justify-center rounded-full border-surface bg-accent"
        style={BADGE_STYLE}
      >
        <Icon icon={LockKeyhole} color="accent-foreground" size={22} />
      </View>
    </View>
  );
}

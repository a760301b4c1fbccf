import { useState } from 'react';

import { useAnnounce } from '@/components/feedback/useAnnounce';
import { useShowMessage, type DialogMessage } from '@/components/feedback/useShowMessage';
import type { RestoreOutcome } from '@/services/pro.service';
import { useServices } from '@/stores/useServices';

type RequestKind = 'purchase' | 'restore';

/** The outcomes that the screen does not show by itself. */
const OUTCOME_MESSAGES: Record<RequestKind, Partial<Record<RestoreOutcome, DialogMessage>>> = {
  purchase: {
    failed: {
      title: 'The purchase didn’t go through',
      body: 'Try again. If you were charged, choose Restore purchase.',
    },
  },
  restore: {
    failed: {
      title: 'We couldn’t check your purchases',
      body: 'Check your connection, then try again.',
    },
    notOwned: {
      title: 'No purchase to restore',
      body: 'Check that you’re signed in to the store account that bought Pro.',
    },
    pending: {
      title: 'Your payment is still pending',
      body: 'Pro unlocks as soon as the store confirms it.',
    },
  },
};

export interface StoreRequests {
  activeKind: RequestKind | null;
  /** True from a cancelled purchase until the next request. */
  isPurchaseCancelled: boolean;
  sendRequest(kind: RequestKind): Promise<void>;
}

/** Runs a purchase or a restore, and tells the user its outcome. */
export function useStoreRequests(): StoreRequests {
  const { haptics, pro } = useServices();
  const announce = useAnnounce();
  const showMessage = useShowMessage();
  const [activeKind, setActiveKind] = useState<RequestKind | null>(null);
  const [isPurchaseCancelled, setIsPurchaseCancelled] = useState(false);

  async function sendRequest(kind: RequestKind): Promise<void> {
    setActiveKind(kind);
    setIsPurchaseCancelled(false);
    // The service rejects if it cannot cache the ownership.
    const outcome = await pro[kind]().catch(() => 'failed' as const);
    setActiveKind(null);
    setIsPurchaseCancelled(kind === 'purchase' && outcome === 'cancelled');

    if (outcome === 'owned') {
      haptics.playSuccess();
      announce('Sorrel Pro is unlocked');
    }
    const message = OUTCOME_MESSAGES[kind][outcome];
    if (message) showMessage(message);
  }

  return { activeKind, isPurchaseCancelled, sendRequest };
}

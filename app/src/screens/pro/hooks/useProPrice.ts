import { useEffect, useState } from 'react';

import { useServices } from '@/stores/useServices';

type PriceState = { status: 'loading' | 'unreachable' } | { status: 'loaded'; text: string };

/** Requests the store's price on mount and on each `reloadPrice`. */
export function useProPrice(): { price: PriceState; reloadPrice(): void } {
  const { pro } = useServices();
  const [price, setPrice] = useState<PriceState>({ status: 'loading' });

  useEffect(() => {
    if (price.status !== 'loading') return;
    pro.getPrice().then(
      (text) => setPrice({ status: 'loaded', text }),
      () => setPrice({ status: 'unreachable' }),
    );
  }, [price.status, pro]);

  return { price, reloadPrice: () => setPrice({ status: 'loading' }) };
}

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

import { useProPrice } from '../hooks/useProPrice';
import type { StoreRequests } from '../hooks/useStoreRequests';

function StatusLine({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" role="alert" maxFontSizeMultiplier={1.4} className="pb-1 text-center">
      {children}
    </Text>
  );
}

/** Offers the purchase only once the store's price is known. */
export function PurchaseButton({ requests }: { requests: StoreRequests }): ReactElement {
  const { activeKind, isPurchaseCancelled, sendRequest } = requests;
  const { price, reloadPrice } = useProPrice();

  if (price.status === 'unreachable') {
    return (
      <>
        <StatusLine>We can’t reach the store. Check your connection.</StatusLine>
        <Button label="Try again" icon={RotateCw} variant="secondary" onPress={reloadPrice} />
      </>
    );
  }
  return (
    <>
      {isPurchaseCancelled && <StatusLine>Cancelled. You haven’t been charged.</StatusLine>}
      <Button
        label={price.status === 'loaded' ? `Unlock Pro for ${price.text}` : 'Getting the price'}
        isLoading={price.status === 'loading' || activeKind === 'purchase'}
        isDisabled={activeKind !== null}
        onPress={() => sendRequest('purchase')}
      />
    </>
  );
}

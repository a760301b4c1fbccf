import type { ReactElement } from 'react';

import { FAKE_BILLING_OUTCOMES, type FakeBillingOutcome } from '../../fakes/fakeBilling';
import type { PreviewDevice } from '../previewDevice';
import { Checkbox } from './Checkbox';

const OUTCOME_LABELS: Record<FakeBillingOutcome, string> = {
  success: 'succeeds',
  cancel: 'is cancelled',
  error: 'fails',
  pending: 'stays pending',
};

export function BillingControls({ device }: { device: PreviewDevice }): ReactElement {
  const { billing } = device.adapters;
  return (
    <section>
      <h2>Store</h2>
      <label>
        A purchase
        <select
          defaultValue={billing.getNextOutcome()}
          onChange={({ target }) => billing.setNextOutcome(target.value as FakeBillingOutcome)}
        >
          {FAKE_BILLING_OUTCOMES.map((outcome) => (
            <option key={outcome} value={outcome}>
              {OUTCOME_LABELS[outcome]}
            </option>
          ))}
        </select>
      </label>
      <Checkbox
        label="Unreachable"
        isInitiallyChecked={!billing.isReachable()}
        onChange={(isUnreachable) => billing.setReachable(!isUnreachable)}
      />
      <button onClick={() => billing.completePendingPurchase()}>Approve pending</button>
      <button onClick={() => billing.refundPurchase()}>Refund</button>
      <button onClick={() => billing.addEarlierPurchase()}>Add a purchase to restore</button>
    </section>
  );
}

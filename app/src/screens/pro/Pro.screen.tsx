import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { BulletList } from '@/components/BulletList';
import { Button } from '@/components/Button';
import { DetailCard } from '@/components/DetailCard';
import { Footnote } from '@/components/Footnote';
import { Icon } from '@/components/Icon';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { FREE_FEATURES, PRO_BENEFITS } from './benefits';
import { ProHeroCard } from './components/ProHeroCard';
import { PurchaseButton } from './components/PurchaseButton';
import { useStoreRequests } from './hooks/useStoreRequests';

export function ProScreen(): ReactElement {
  const navigation = useNavigation();
  const ownership = useSnapshot(useServices().database.proOwnership);
  const requests = useStoreRequests();
  const isLargeText = useIsLargeText();
  const isOwned = ownership === 'owned';

  const restoreButton = !isOwned && (
    <Button
      label="Restore purchase"
      variant="text"
      isCompact
      isLoading={requests.activeKind === 'restore'}
      isDisabled={requests.activeKind !== null}
      onPress={() => requests.sendRequest('restore')}
    />
  );
  const footer = (
    <>
      {ownership === 'notOwned' ? (
        <PurchaseButton requests={requests} />
      ) : (
        <Button label="Done" onPress={() => navigation.goBack()} />
      )}
      {!isLargeText && restoreButton}
    </>
  );

  return (
    // The key resets the scroll position, because a change of ownership is shown at the top.
    <Screen key={ownership} header={<Header title="Sorrel Pro" />} footer={footer}>
      {ownership === 'pending' && (
        <Notice
          icon={Hourglass}
          title="Waiting for your payment"
          body="Pro unlocks as soon as the store confirms it. You don’t need to buy it again."
        />
      )}
      <ProHeroCard isOwned={isOwned} />
      <ListGroup>
        {PRO_BENEFITS.map((benefit) => (
          <ListRow
            key={benefit.title}
            {...benefit}
            trailing={isOwned && !isLargeText && <Icon icon={Check} color="success" />}
          />
        ))}
      </ListGroup>
      {!isOwned && (
        <DetailCard icon={Heart} tone="success" title="Free for everyone">
          <BulletList items={FREE_FEATURES} />
        </DetailCard>
      )}
      {isLargeText && restoreButton}
      <Footnote>Pro stays with your store account, so you can restore it on a new phone.</Footnote>
    </Screen>
  );
}

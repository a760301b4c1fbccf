import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenIntroduction } from '@/components/ScreenIntroduction';

import { WelcomeIllustration } from './components/WelcomeIllustration';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      footer={
        <>
          <Button
            label="Get started"
            onPress={() => navigation.navigate('AcceptDisclaimer', { isRestoring: false })}
          />
          <Button
            isCompact
            variant="text"
            label="Restore a backup"
            onPress={() => navigation.navigate('AcceptDisclaimer', { isRestoring: true })}
          />
        </>
      }
    >
      <WelcomeIllustration />
      <ScreenIntroduction title="Welcome to Sorrel">
        Look after your liver, one day at a time.
      </ScreenIntroduction>
      <ListGroup>
        <ListRow
          icon={Sun}
          tone="orange"
          title="Build good habits"
          description="Log each one with a tap"
        />
        <ListRow
          icon={Gauge}
          title="Understand your tests"
          description="Liver scores in plain words"
        />
        <ListRow
          icon={LockKeyhole}
          tone="blue"
          title="Keep it private"
          description="Encrypted on your phone"
        />
      </ListGroup>
    </Screen>
  );
}

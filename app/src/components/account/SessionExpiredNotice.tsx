import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { Notice } from '../Notice';

export function SessionExpiredNotice(): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice
      icon={KeyRound}
      title="Your sign-in has expired"
      body="Sign in again to get replies and send any pending messages."
    >
      <Button isCompact label="Sign in again" onPress={() => navigation.navigate('SignIn')} />
    </Notice>
  );
}

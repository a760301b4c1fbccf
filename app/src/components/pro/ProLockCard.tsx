import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { Notice } from '../Notice';

/** Explains a Pro feature in place of its content, and links to the Pro screen. */
export function ProLockCard({ title, body }: { title: string; body: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice icon={Lock} tone="accent" title={title} body={body}>
      <Button label="See Sorrel Pro" isCompact onPress={() => navigation.navigate('Pro')} />
    </Notice>
  );
}

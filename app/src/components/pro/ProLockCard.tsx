import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { Notice } from '../Notice';

/** Explains a Pro feature where it would appear. A locked control shows a padlock and leads here or to Pro. */
export function ProLockCard({ title, body }: { title: string; body: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice icon={Lock} tone="accent" title={title} body={body}>
      <Button
        label="See Sorrel Pro"
        isCompact
        className="max-w-full"
        onPress={() => navigation.navigate('Pro')}
      />
    </Notice>
  );
}

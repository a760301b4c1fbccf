import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { describeRequestFailure } from '@/domain/account/requestFailure';

import { useAnnounce } from '../feedback/useAnnounce';
import { Notice } from '../Notice';

export function RequestFailureNotice({ error }: { error: unknown }): ReactElement {
  const { title, body } = describeRequestFailure(error);
  const announce = useAnnounce();
  useEffect(() => announce(title), [announce, title]);
  return (
    <View role="alert">
      <Notice title={title} body={body} />
    </View>
  );
}

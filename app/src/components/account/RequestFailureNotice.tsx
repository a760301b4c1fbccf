import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { describeRequestFailure } from '@/domain/account/requestFailure';

import { Notice } from '../Notice';

export function RequestFailureNotice({ error }: { error: unknown }): ReactElement {
  const { title, body } = describeRequestFailure(error);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View role="alert">
      <Notice title={title} body={body} />
    </View>
  );
}

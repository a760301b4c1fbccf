import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { FailureText } from '@/domain/account/requestFailure';

import { useAnnounce } from '../feedback/useAnnounce';
import { Notice } from '../Notice';

interface FailureNoticeProps extends FailureText {
  /** Compact buttons. */
  children?: ReactNode;
}

/** A notice that screen readers announce. */
export function FailureNotice({ title, body, children }: FailureNoticeProps): ReactElement {
  const announce = useAnnounce();
  useEffect(() => announce(title), [announce, title]);
  return (
    <View role="alert">
      <Notice title={title} body={body}>
        {children}
      </Notice>
    </View>
  );
}

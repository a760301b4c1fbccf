import type { ReactElement } from 'react';

import { Text } from './Text';

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <Text
      variant="heading"
      role="heading"
      maxFontSizeMultiplier={2}
      className="px-1 pt-2.5 text-lg leading-snug"
    >
      {children}
    </Text>
  );
}

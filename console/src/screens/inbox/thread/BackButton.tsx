import { Button } from '@heroui/react';
import { ChevronLeft } from 'lucide-react';
import type { ReactElement } from 'react';

import { updateRoute } from '../../../hooks/useRoute';

export function BackButton(): ReactElement {
  return (
    <Button
      isIconOnly
      variant="tertiary"
      aria-label="Back to the queue"
      className="md:hidden @max-3xs:mr-auto"
      onPress={() => updateRoute({ threadId: null })}
    >
      <ChevronLeft />
    </Button>
  );
}

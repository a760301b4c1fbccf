import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { usePreferences } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeSetting(): ReactElement {
  const { profile } = useServices();
  const runWrite = useRunWrite();
  return (
    <Card>
      <SegmentedControl
        accessibleLabel="Theme"
        options={THEME_OPTIONS}
        value={usePreferences().theme}
        onChange={(theme) => runWrite(() => profile.updatePreferences({ theme }))}
      />
    </Card>
  );
}

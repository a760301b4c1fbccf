import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { Field } from '@/components/fields/Field';
import { listUnitOptions } from '@/components/fields/QuantityField';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import type { UnitPreferences } from '@/domain/profile/profile';
import { GLUCOSE, HEIGHT, WEIGHT } from '@/domain/units/bodyQuantities';
import type { Quantity } from '@/domain/units/quantity';
import { useProfile } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';

const SETTINGS: { key: keyof UnitPreferences; quantity: Quantity }[] = [
  { key: 'weight', quantity: WEIGHT },
  { key: 'height', quantity: HEIGHT },
  { key: 'glucose', quantity: GLUCOSE },
];

export function UnitSettings(): ReactElement {
  const { profile } = useServices();
  const { units } = useProfile();
  const runWrite = useRunWrite();

  return (
    <Card className="gap-4">
      {SETTINGS.map(({ key, quantity }) => (
        <Field key={key} label={quantity.label}>
          <SegmentedControl
            accessibleLabel={`${quantity.label} unit`}
            options={listUnitOptions(quantity)}
            value={units[key]}
            onChange={(unitId) =>
              runWrite(() => profile.updateProfile({ units: { ...units, [key]: unitId } }))
            }
          />
        </Field>
      ))}
    </Card>
  );
}

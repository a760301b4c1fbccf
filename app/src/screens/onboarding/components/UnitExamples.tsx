import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ValueText } from '@/components/ValueText';
import type { UnitPreferences } from '@/domain/profile/profile';
import { GLUCOSE, HEIGHT, WEIGHT } from '@/domain/units/bodyQuantities';
import { getDisplayParts, getUnit } from '@/domain/units/quantity';
import { MEASUREMENT_APPEARANCES } from '@/theme/measurementAppearance';

/** Each `value` is canonical. */
const EXAMPLES = [
  { id: 'weight', quantity: WEIGHT, value: 80, ...MEASUREMENT_APPEARANCES.weight },
  { id: 'height', quantity: HEIGHT, value: 160, label: 'Height', icon: Ruler, tone: 'orange' },
  { id: 'glucose', quantity: GLUCOSE, value: 5.5, ...MEASUREMENT_APPEARANCES.glucose },
] as const;

/** Shows the same three readings in `units`. */
export function UnitExamples({ units }: { units: UnitPreferences }): ReactElement {
  return (
    <ListGroup>
      {EXAMPLES.map(({ id, quantity, value, label, icon, tone }) => (
        <ListRow
          key={id}
          icon={icon}
          tone={tone}
          title={label}
          trailing={
            <ValueText
              parts={getDisplayParts(value, getUnit(quantity, units[id]))}
              variant="heading"
            />
          }
        />
      ))}
    </ListGroup>
  );
}

import type { ReactElement } from 'react';

import type { SupplyUnit } from '@/domain/reminders/supplyEntry';
import { SUPPLY_UNIT_NAMES } from '@/domain/reminders/supplyText';

import { Text } from '../Text';

/** The `trailing` element of a quantity field. */
export function SupplyUnitLabel({ unit }: { unit: SupplyUnit }): ReactElement {
  return <Text className="text-muted">{SUPPLY_UNIT_NAMES[unit].plural}</Text>;
}

import type { LocalDate } from '../dates/localDate';

import type { SupplyEntry, SupplyUnit } from './supplyEntry';

interface SupplyHistoryItem {
  id: string;
  kind: 'count' | 'refill';
  localDate: LocalDate;
  quantity: number;
  unit: SupplyUnit;
}

/** `entries` are oldest first. Returns them newest first, each refill in the unit of its count. */
export function listSupplyHistory(entries: SupplyEntry[]): SupplyHistoryItem[] {
  const items: SupplyHistoryItem[] = [];
  let unit: SupplyUnit | undefined;
  for (const entry of entries) {
    if (entry.kind === 'count') unit = entry.unit;
    if (entry.kind === 'stop' || unit === undefined) continue;
    const { id, kind, localDate, quantity } = entry;
    items.unshift({ id, kind, localDate, quantity, unit });
  }
  return items;
}

import type { LocalDate } from '../dates/localDate';
import { DATE_ORDERS, parseDateCell, type DateOrder } from './dateCells';

const ORDER_DEPENDENT_PATTERN = /^(?:[a-z]+\.?,?\s+)?(\d{1,2}[\s./-]+\d{1,2}[\s./-]+\d{1,4})/i;

export interface DateOrderChoice {
  /** Undefined if the file does not determine it. */
  order: DateOrder | undefined;
  /** A date from the file, and its meaning in each order in which it is valid. */
  exampleText: string;
  options: { order: DateOrder; date: LocalDate }[];
}

function listOptions(text: string): DateOrderChoice['options'] {
  return DATE_ORDERS.flatMap((order) => {
    const time = parseDateCell(text, order);
    return time ? [{ order, date: time.localDate }] : [];
  });
}

function countDates(options: DateOrderChoice['options']): number {
  return new Set(options.map(({ date }) => date)).size;
}

/**
 * An order is determined if it is the only one in which every date of the file is valid.
 * Returns null if no cell's meaning depends on the order.
 */
export function detectDateOrder(cells: string[]): DateOrderChoice | null {
  const texts = new Set(cells.flatMap((cell) => ORDER_DEPENDENT_PATTERN.exec(cell)?.[1] ?? []));
  const examples = [...texts]
    .map((exampleText) => ({ exampleText, options: listOptions(exampleText) }))
    .filter(({ options }) => options.length > 0);
  const [firstExample] = examples;
  if (!firstExample) return null;

  const possibleOrders = DATE_ORDERS.filter((order) =>
    examples.every(({ options }) => options.some((option) => option.order === order)),
  );
  if (possibleOrders.length === 0) {
    // The file mixes orders. The user's choice rejects the rows that are in another one.
    const example = examples.find(({ options }) => countDates(options) > 1) ?? firstExample;
    return { ...example, order: undefined };
  }

  const ambiguousExample = examples
    .map(({ exampleText, options }) => ({
      exampleText,
      options: options.filter(({ order }) => possibleOrders.includes(order)),
    }))
    .find(({ options }) => countDates(options) > 1);
  return ambiguousExample
    ? { ...ambiguousExample, order: undefined }
    : { ...firstExample, order: possibleOrders[0] };
}

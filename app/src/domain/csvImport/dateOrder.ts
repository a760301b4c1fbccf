import type { LocalDate } from '../dates/localDate';
import { getCell, MAX_PARSED_CELL_LENGTH, type Row } from './cells';
import type { Column } from './columns';
import { DATE_ORDERS, parseDateCell, type DateOrder } from './dateCells';
import { forEachInSteps, type Steps } from './steps';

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
    const cell = parseDateCell(text, order);
    return cell ? [{ order, date: cell.date }] : [];
  });
}

function countDates(options: DateOrderChoice['options']): number {
  return new Set(options.map(({ date }) => date)).size;
}

type DateExample = Omit<DateOrderChoice, 'order'>;

/** Returns one date for each way in which the file's dates are valid and differ between orders. */
function* listExamples(rows: Row[], dateColumns: Column[]): Steps<DateExample[]> {
  const seenTexts = new Set<string>();
  const examplesByPattern = new Map<string, DateExample>();
  yield* forEachInSteps(rows, (row) => {
    for (const { index } of dateColumns) {
      const cell = getCell(row, index).slice(0, MAX_PARSED_CELL_LENGTH);
      const exampleText = ORDER_DEPENDENT_PATTERN.exec(cell)?.[1];
      if (exampleText === undefined || seenTexts.has(exampleText)) continue;
      seenTexts.add(exampleText);
      const options = listOptions(exampleText);
      const dates = options.map(({ date }) => date);
      const pattern = options.map(({ order, date }) => `${order}${dates.indexOf(date)}`).join();
      if (options.length > 0 && !examplesByPattern.has(pattern))
        examplesByPattern.set(pattern, { exampleText, options });
    }
  });
  return [...examplesByPattern.values()];
}

/**
 * An order is determined if it is the only one in which every date of the file is valid.
 * Returns null if no cell's meaning depends on the order.
 */
export function* detectDateOrder(rows: Row[], columns: Column[]): Steps<DateOrderChoice | null> {
  const examples = yield* listExamples(
    rows,
    columns.filter(({ role }) => role === 'date'),
  );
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

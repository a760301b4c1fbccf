import { getCell, type Row } from './cells';
import { findColumn, type Column } from './columns';
import { forEachInSteps, type Steps } from './steps';

/** A column with more names than this does not list a household. */
const MAX_PERSON_COUNT = 12;

export interface PersonChoice {
  column: Column;
  names: string[];
}

/** Returns undefined unless the file has readings of more than one person. */
export function* findPersonChoice(rows: Row[], columns: Column[]): Steps<PersonChoice | undefined> {
  const column = findColumn(columns, 'person');
  if (!column) return undefined;
  const names = new Set<string>();
  yield* forEachInSteps(rows, (row) => {
    const name = getCell(row, column.index);
    if (name !== '' && name !== column.header) names.add(name);
  });
  return names.size > 1 && names.size <= MAX_PERSON_COUNT
    ? { column, names: [...names] }
    : undefined;
}

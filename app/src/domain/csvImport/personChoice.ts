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
  const namesByLowercase = new Map<string, string>();
  yield* forEachInSteps(rows, (row) => {
    const name = getCell(row, column.index);
    if (!namesByLowercase.has(name.toLowerCase())) namesByLowercase.set(name.toLowerCase(), name);
  });
  namesByLowercase.delete('');
  namesByLowercase.delete(column.header.toLowerCase());
  const names = [...namesByLowercase.values()];
  return names.length > 1 && names.length <= MAX_PERSON_COUNT ? { column, names } : undefined;
}

import { findRelatedColumn, groupColumns } from './columnGroups';
import { filterColumns, findColumn, isReadingColumn, type Column } from './columns';

/** A column of readings, and the columns that complete each of them. */
export interface ReadingSource {
  column: Column;
  dateColumn?: Column;
  timeColumn?: Column;
  dayPeriodColumn?: Column;
  timeZoneColumn?: Column;
  unitColumn?: Column;
  diastolicColumn?: Column;
  remainingPoundsColumn?: Column;
  noteColumns: Column[];
}

function createReadingSource(group: Column[], column: Column): ReadingSource {
  const nextColumn = group[group.indexOf(column) + 1];
  // The nth systolic column has the nth diastolic one.
  const pairIndex = filterColumns(group, column.role).indexOf(column);
  return {
    column,
    dateColumn: findColumn(group, 'date'),
    timeColumn: findRelatedColumn(group, column, 'time'),
    dayPeriodColumn: findRelatedColumn(group, column, 'dayPeriod'),
    timeZoneColumn: findRelatedColumn(group, column, 'timeZone'),
    unitColumn: findRelatedColumn(group, column, 'unit'),
    diastolicColumn: filterColumns(group, 'diastolic')[pairIndex],
    remainingPoundsColumn: nextColumn?.role === 'remainingPounds' ? nextColumn : undefined,
    noteColumns: filterColumns(group, 'note').filter(
      ({ dayPeriod }) => !dayPeriod || !column.dayPeriod || dayPeriod === column.dayPeriod,
    ),
  };
}

export function listReadingSources(columns: Column[]): ReadingSource[] {
  return groupColumns(columns).flatMap((group) =>
    group.filter(isReadingColumn).map((column) => createReadingSource(group, column)),
  );
}

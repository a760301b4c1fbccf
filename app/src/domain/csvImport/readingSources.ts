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

/** The nth systolic column has the nth diastolic one. If their counts differ, only neighbours pair. */
function findDiastolicColumn(group: Column[], column: Column): Column | undefined {
  const systolicColumns = filterColumns(group, column.role);
  const diastolicColumns = filterColumns(group, 'diastolic');
  const isPairedInOrder =
    systolicColumns.length === diastolicColumns.length &&
    (column.role === 'systolic' || !findColumn(group, 'systolic'));
  return isPairedInOrder
    ? diastolicColumns[systolicColumns.indexOf(column)]
    : diastolicColumns.find(({ index }) => index === column.index + 1);
}

function createReadingSource(group: Column[], column: Column): ReadingSource {
  const nextColumn = group[group.indexOf(column) + 1];

  return {
    column,
    dateColumn: findColumn(group, 'date'),
    timeColumn: findRelatedColumn(group, column, 'time'),
    dayPeriodColumn: findRelatedColumn(group, column, 'dayPeriod'),
    timeZoneColumn: findRelatedColumn(group, column, 'timeZone'),
    unitColumn: findRelatedColumn(group, column, 'unit'),
    diastolicColumn: findDiastolicColumn(group, column),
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

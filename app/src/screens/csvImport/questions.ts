import type { LucideIcon } from 'lucide-react-native';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Users from 'lucide-react-native/icons/users';

import { truncateCell } from '@/domain/csvImport/cells';
import type { Column } from '@/domain/csvImport/columns';
import type { DateColumnChoice } from '@/domain/csvImport/dateColumns';
import type { DateOrderChoice } from '@/domain/csvImport/dateOrder';
import type { DecimalCommaChoice } from '@/domain/csvImport/decimalCommas';
import { ROLE_KINDS, type ColumnRole } from '@/domain/csvImport/headers';
import type { CsvAmbiguity, CsvCorrections } from '@/domain/csvImport/layout';
import type { PersonChoice } from '@/domain/csvImport/personChoice';
import type { UnitChoice } from '@/domain/csvImport/unitChoice';
import type { LocalDate } from '@/domain/dates/localDate';
import { MEASUREMENT_QUANTITIES } from '@/domain/measurements/measurement';
import type { Tone } from '@/theme/colors';
import { MEASUREMENT_APPEARANCES } from '@/theme/measurementAppearance';

import { DATE_ORDER_LABELS, getColumnName, ROLE_LABELS } from './importTexts';

interface Answer {
  title: string;
  description?: string;
  changes: CsvCorrections;
}

interface Question {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  body: string;
  answers: Answer[];
}

type DateFormatter = (date: LocalDate) => string;

const UNIT_NAMES: Record<string, string> = { kg: 'Kilograms', lb: 'Pounds', st: 'Stones' };

/** Each distinguishes a role from the other meanings of an ambiguous header. */
const ROLE_DESCRIPTIONS: Partial<Record<ColumnRole, string>> = {
  time: 'When the reading was taken',
  weight: 'Your own, as the scale showed it',
  glucose: 'Blood sugar, in mmol/L or mg/dL',
  alcohol: 'UK units, not drinks or grams',
};

function createDateColumnQuestion({ rowNumber, options }: DateColumnChoice): Question {
  return {
    icon: CalendarDays,
    title: 'Which column says when you measured?',
    body: `Their dates or times differ, as in row ${rowNumber}.`,
    answers: options.map(({ column, text }) => ({
      title: getColumnName(column),
      description: truncateCell(text) || 'Empty',
      changes: { columnRoles: { [column.index]: 'date' } },
    })),
  };
}

function createColumnRoleQuestion(column: Column): Question {
  const { role, index, exampleText } = column;
  const kind = ROLE_KINDS[role];
  return {
    icon: kind ? MEASUREMENT_APPEARANCES[kind].icon : Columns3,
    tone: kind && MEASUREMENT_APPEARANCES[kind].tone,
    title: `What is in “${getColumnName(column)}”?`,
    body: `Its first value is ${truncateCell(exampleText)}.`,
    answers: [
      {
        title: ROLE_LABELS[role],
        description: ROLE_DESCRIPTIONS[role] ?? 'Your own readings',
        changes: { columnRoles: { [index]: role } },
      },
      {
        title: 'Something else',
        description: 'Leave this column out',
        changes: { columnRoles: { [index]: 'ignored' } },
      },
    ],
  };
}

function createPersonQuestion({ column, names }: PersonChoice): Question {
  return {
    icon: Users,
    title: 'Which readings are yours?',
    body: 'The file names more than one person.',
    answers: [
      ...names.map((name) => ({ title: truncateCell(name), changes: { personName: name } })),
      { title: 'All of them', changes: { columnRoles: { [column.index]: 'ignored' } } },
    ],
  };
}

function createDecimalCommaQuestion({
  column,
  integerText,
  fractionText,
}: DecimalCommaChoice): Question {
  return {
    icon: Calculator,
    title: `Is ${integerText},${fractionText} one number?`,
    body: 'Commas also separate this file’s columns. Your answer applies to the whole file.',
    answers: [
      {
        title: 'Yes, one number',
        description: `${getColumnName(column)}: ${integerText}.${fractionText}`,
        changes: { hasUnquotedDecimalCommas: true },
      },
      {
        title: 'No, two columns',
        description: `${getColumnName(column)}: ${integerText}`,
        changes: { hasUnquotedDecimalCommas: false },
      },
    ],
  };
}

function createDateOrderQuestion(
  { exampleText, options }: DateOrderChoice,
  formatDate: DateFormatter,
): Question {
  return {
    icon: CalendarDays,
    title: `Which date is ${exampleText}?`,
    body: 'This applies to the whole file.',
    answers: options.map(({ order, date }) => ({
      title: formatDate(date),
      description: DATE_ORDER_LABELS[order],
      changes: { dateOrder: order },
    })),
  };
}

function createUnitQuestion({ kind, exampleText, plausibleUnitIds }: UnitChoice): Question {
  const units = MEASUREMENT_QUANTITIES[kind].units.filter(
    ({ id }) => plausibleUnitIds.length === 0 || plausibleUnitIds.includes(id),
  );
  const { label, icon, tone } = MEASUREMENT_APPEARANCES[kind];
  return {
    icon,
    tone,
    title: `Which unit is ${label.toLowerCase()} in?`,
    body: 'The file doesn’t say.',
    answers: units.map(({ id, symbol }) => ({
      title: UNIT_NAMES[id] ?? symbol,
      description: `${exampleText} ${symbol}`,
      changes: { unitIds: { [kind]: id } },
    })),
  };
}

export function createQuestion(ambiguity: CsvAmbiguity, formatDate: DateFormatter): Question {
  switch (ambiguity.type) {
    case 'columns':
      return {
        icon: Columns3,
        title: `Which column has the ${ambiguity.missingColumn === 'date' ? 'dates' : 'readings'}?`,
        body: 'Tap a column to say what it holds.',
        answers: [],
      };
    case 'dateColumn':
      return createDateColumnQuestion(ambiguity.choice);
    case 'columnRole':
      return createColumnRoleQuestion(ambiguity.column);
    case 'person':
      return createPersonQuestion(ambiguity.choice);
    case 'decimalComma':
      return createDecimalCommaQuestion(ambiguity.choice);
    case 'dateOrder':
      return createDateOrderQuestion(ambiguity.choice, formatDate);
    case 'unit':
      return createUnitQuestion(ambiguity.choice);
  }
}

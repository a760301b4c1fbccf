import type { MeasurementKind } from '../measurements/measurement';
import { MAX_PARSED_CELL_LENGTH } from './cells';
import { parseDayPeriod, parseUtcOffset, type DayPeriod } from './timeCells';

/** Each pattern must match a whole name, so that "Pulse pressure" and "Goal weight" match none. */
const ROLE_PATTERNS = {
  date: /^(((weight|bp|pulse|glucose) )?date( ?(and )?time)?|day|datum( uhrzeit)?|fecha|data|timestamp( ?unix ?ms)?|(measured|recorded|taken) at)$/,
  time: /^(((measured|weight|bp|pulse|glucose) )?time( (of day|taken|measured|24 ?h(rs?|ours?)?))?|uhrzeit|zeit|heure|hora|ora|tijd)$/,
  dayPeriod: /^am pm$/,
  timeZone: /^(time ?zone|tz|offset)$/,
  weight: /^((body ?)?weight|body mass|gewicht|poids|peso)$/,
  /** The second of two columns that hold stones and pounds. Only its position identifies it. */
  remainingPounds: null,
  bloodPressure: /^(bp|blood ?pressure|sys(tolic)? dia(stolic)?|blutdruck|tension)$/,
  systolic:
    /^((bp|blood pressure) )?(sys|sbp|systol(e|ic|isch|ique|ica)|top|upper)( (bp|(blood )?pressure))?$/,
  diastolic:
    /^((bp|blood pressure) )?(dia|dbp|diastol(e|ic|isch|ique|ica)|bottom|lower)( (bp|(blood )?pressure))?$/,
  heartRate: /^(pul|puls[eo]?|pulse rate|heart ?rate|hr|pouls)$/,
  glucose: /^((blood ?)?(glucose|sugar)|bg|blutzucker|glycemie|glucosa)$/,
  alcohol: /^alcohol$/,
  note: /^(notes?|comments?|remarks?|memo|notiz(en)?|kommentar|commentaires?|notas?)$/,
  /** Whose reading a row holds, in a file that a household shares. */
  person: /^((user|person|patient|profile)( ?(name|id))?|name|who)$/,
  /** With `value` and `unit`, the layout of Sorrel's export: one reading of any kind per row. */
  kind: /^(measurement( type)?|type|kind|metric)$/,
  value: /^(value|reading|result)$/,
  unit: /^(weight |glucose )?units?$/,
};

export type ColumnRole = keyof typeof ROLE_PATTERNS | 'ignored';

/** The roles that start a reading, and its kind. */
export const ROLE_KINDS: Partial<Record<ColumnRole, MeasurementKind>> = {
  weight: 'weight',
  bloodPressure: 'bp',
  systolic: 'bp',
  heartRate: 'hr',
  glucose: 'glucose',
  alcohol: 'alcohol',
};

const UNIT_SPELLINGS: Record<string, string> = {
  kg: 'kgs?|kilos?|kilograms?',
  lb: 'lbs?|pounds?',
  st: '(?:st|stones?)(?: (?:and )?(?:lbs?|pounds))?',
  'mmol/L': 'mmol(?: ?l)?',
  'mg/dL': 'mg ?dl',
  mmHg: 'mm ?hg',
  bpm: 'bpm|(?:beats )?per min(?:ute)?',
  units: '(?:uk )?units?',
};
const UNIT_PATTERNS = Object.entries(UNIT_SPELLINGS).map(([unitId, spelling]) => ({
  unitId,
  pattern: new RegExp(`^(?:${spelling})$`),
}));
const UNIT_SUFFIX_PATTERN = new RegExp(
  `^(.*?)(?:^| )(?:in )?(${Object.values(UNIT_SPELLINGS).join('|')})$`,
);
const QUALIFIER_PATTERN =
  /\b(measurement|reading|of|my|actual|morning|afternoon|evening|night|am|pm|fasting|resting|level|number|local|\d|(?!mm hg)[dmy]{2,4}|hh|ss)\b/g;
const TIME_ZONE_PATTERN = /\b(utc|gmt)\b( ?[+-][\d:]+)?/i;
/**
 * Without a unit, these can be sugar eaten, a number of drinks, the body mass index, and glucose
 * in g/L.
 */
const AMBIGUOUS_NAME_PATTERN = /^(sugar|alcohol|body mass|glycemie)$/;

/** Labels a calculated or planned value. */
export const SUMMARY_LABEL_PATTERN = /\b(averages?|avg|mean|totals?|goals?|targets?|summary)\b/i;

/** The role of a header that is only a unit, such as "kg". */
const UNIT_ROLES: Record<string, ColumnRole> = {
  kg: 'weight',
  lb: 'weight',
  st: 'weight',
  bpm: 'heartRate',
};

export interface Header {
  role: ColumnRole;
  unitId?: string;
  /** True if the name also has a meaning other than `role`. */
  isAmbiguous?: boolean;
  /** True for a header such as "kg". */
  isUnitOnly?: boolean;
  dayPeriod?: DayPeriod;
  utcOffset?: string;
}

/** Returns lowercase words without accents or punctuation. Symbols such as Δ, Ø and + stay. */
function normalizeName(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\/ ?min/, ' per min')
    .replace(/[\s_.,:;?!&*#'"()[\]/\\–—-]+/g, ' ')
    .trim();
}

function findRole(name: string): ColumnRole | undefined {
  return Object.entries(ROLE_PATTERNS).find(([, pattern]) => pattern?.test(name))?.[0] as
    ColumnRole | undefined;
}

export function parseUnitId(text: string): string | undefined {
  if (text === '' || text.length > MAX_PARSED_CELL_LENGTH) return undefined;
  const name = normalizeName(text);
  return UNIT_PATTERNS.find(({ pattern }) => pattern.test(name))?.unitId;
}

function parseName(name: string): Header | undefined {
  const unqualifiedName = name.replace(QUALIFIER_PATTERN, '').replace(/ +/g, ' ').trim();
  const role = findRole(name) ?? findRole(unqualifiedName);
  if (role) return { role, isAmbiguous: AMBIGUOUS_NAME_PATTERN.test(unqualifiedName) };

  const [, subject = '', unitText = ''] = UNIT_SUFFIX_PATTERN.exec(unqualifiedName) ?? [];
  const unitId = parseUnitId(unitText);
  if (unitId === undefined) return undefined;
  const subjectRole = subject === '' ? UNIT_ROLES[unitId] : findRole(subject);
  return subjectRole && { role: subjectRole, unitId, isUnitOnly: subject === '' };
}

/** "Time (AM/PM)" names both periods, so it has none. */
function findDayPeriod(name: string): DayPeriod | undefined {
  const periods = name.split(' ').flatMap((word) => parseDayPeriod(word) ?? []);
  return periods.length === 1 ? periods[0] : undefined;
}

/** A header with an unsupported unit, such as "Alcohol (ml)", is ignored. */
export function parseHeader(text: string): Header {
  if (text === '' || text.length > MAX_PARSED_CELL_LENGTH) return { role: 'ignored' };
  const words = text.replace(/_/g, ' ').replace(/\b([ap])\.m\b/gi, '$1m');
  const splitWords = words.replace(/([a-z])([A-Z])/g, '$1 $2');
  const [header] = [words, splitWords].flatMap(
    (spelling) => parseName(normalizeName(spelling.replace(TIME_ZONE_PATTERN, ''))) ?? [],
  );
  return {
    ...(header ?? { role: 'ignored' }),
    dayPeriod: findDayPeriod(normalizeName(splitWords)),
    utcOffset: parseUtcOffset(TIME_ZONE_PATTERN.exec(splitWords)?.[0] ?? ''),
  };
}

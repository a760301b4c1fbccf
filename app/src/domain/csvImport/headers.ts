import type { MeasurementKind } from '../measurements/measurement';

/** Each pattern must match a whole name, so that "Pulse pressure" and "Goal weight" match none. */
const ROLE_PATTERNS = {
  date: /^(date( ?(and )?time)?|day|datum( uhrzeit)?|fecha|data|timestamp( ?unix ?ms)?|(measured|recorded|taken) at)$/,
  time: /^((measured )?time( (of day|taken|measured|24 ?h(rs?|ours?)?))?|uhrzeit|zeit|heure|hora|ora|tijd)$/,
  /** AM or PM, in the column after a time. */
  dayPeriod: /^am pm$/,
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
  bpm: 'bpm|(?:beats (?:per )?)?min',
  units: 'units?',
};
const UNIT_PATTERNS = Object.entries(UNIT_SPELLINGS).map(([unitId, spelling]) => ({
  unitId,
  pattern: new RegExp(`^(?:${spelling})$`),
}));
const UNIT_SUFFIX_PATTERN = new RegExp(
  `^(.*?)(?:^| )(?:in )?(${Object.values(UNIT_SPELLINGS).join('|')})$`,
);
const QUALIFIER_PATTERN =
  /\b(measurement|reading|of|my|morning|evening|am|pm|fasting|resting|level|number|local|\d|[dmy]{2,4}|hh|ss)\b/g;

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
}

/** Returns lowercase words without accents or punctuation. */
function normalizeName(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9%]+/g, ' ')
    .trim();
}

function findRole(name: string): ColumnRole | undefined {
  return Object.entries(ROLE_PATTERNS).find(([, pattern]) => pattern?.test(name))?.[0] as
    ColumnRole | undefined;
}

export function parseUnitId(text: string): string | undefined {
  const name = normalizeName(text);
  return UNIT_PATTERNS.find(({ pattern }) => pattern.test(name))?.unitId;
}

function parseName(name: string): Header | undefined {
  const unqualifiedName = name.replace(QUALIFIER_PATTERN, '').replace(/ +/g, ' ').trim();
  const role = findRole(name) ?? findRole(unqualifiedName);
  if (role) return { role };

  const [, subject = '', unitText = ''] = UNIT_SUFFIX_PATTERN.exec(unqualifiedName) ?? [];
  const unitId = parseUnitId(unitText);
  if (unitId === undefined) return undefined;
  const subjectRole = subject === '' ? UNIT_ROLES[unitId] : findRole(subject);
  return subjectRole && { role: subjectRole, unitId };
}

/** A header with an unsupported unit, such as "Alcohol (ml)", is ignored. */
export function parseHeader(text: string): Header {
  const textWithSplitCamelCase = text.replace(/([a-z])([A-Z])/g, '$1 $2');
  return (
    parseName(normalizeName(text)) ??
    parseName(normalizeName(textWithSplitCamelCase)) ?? { role: 'ignored' }
  );
}

/** Returns the number of distinct roles that `cells` name, if they are read as headers. */
export function countHeaderRoles(cells: string[]): number {
  return new Set(cells.map((cell) => parseHeader(cell).role).filter((role) => role !== 'ignored'))
    .size;
}

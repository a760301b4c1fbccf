import type { ChartData } from '../charts/chartData';
import type { SectionId } from './reportOptions';

type ReportTone = 'success' | 'warning' | 'danger';

export interface ReportFact {
  label: string;
  value: string;
  caption?: string;
}

export interface ScoreSummary {
  name: string;
  /** Null if the score was never calculated. */
  result: {
    value: string;
    band: string;
    tone: ReportTone;
    date: string;
    inputs: string[];
    /** The cutoffs, and the limits of this result. */
    notes: string[];
  } | null;
}

export interface FlagSummary {
  title: string;
  detail: string;
  isUrgent: boolean;
}

export interface MedicineSummary {
  id: string;
  name: string;
  schedule: string;
  /** Null if no dose was due in the period. */
  percentage: string | null;
  takenCount: string;
}

/** A part is null if its section is left out. */
export interface ReportSummary {
  scores: ScoreSummary[] | null;
  flags: FlagSummary[] | null;
  latestReadings: ReportFact[];
  medicines: MedicineSummary[] | null;
  alcohol: ReportFact[] | null;
  questions: string[];
}

export interface ReportColumn {
  label: string;
  unit?: string;
  /** A share of the table's width, relative to the other columns. */
  width: number;
  /** Emphasizes the column's cells. */
  isValue?: boolean;
}

export interface ReportTable {
  columns: ReportColumn[];
  /** One cell per column. An absent value is an empty string. */
  rows: string[][];
}

export interface ReportSection {
  id: SectionId;
  caption: string;
  chart: ChartData | null;
  table: ReportTable;
}

/** The content of a report, formatted for display. The preview and the PDF both render it. */
export interface Report {
  /** The name, age, sex and date of creation, where known. */
  facts: ReportFact[];
  period: string;
  summary: ReportSummary;
  /** The chosen sections that have entries. */
  sections: ReportSection[];
  emptySectionIds: SectionId[];
}

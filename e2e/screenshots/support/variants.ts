export interface Variant {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  fontScale: number;
  /** Extends the viewport until the content needs no scrolling. */
  isFullLength: boolean;
}

/** Each size appears in both themes: once at the phone's height, and once at full length. */
export const PHONE_VARIANTS: Variant[] = [
  { width: 390, height: 844, colorScheme: 'light', fontScale: 1, isFullLength: true },
  { width: 390, height: 844, colorScheme: 'dark', fontScale: 1, isFullLength: false },
  { width: 320, height: 640, colorScheme: 'dark', fontScale: 1, isFullLength: true },
  { width: 320, height: 640, colorScheme: 'light', fontScale: 1, isFullLength: false },
  { width: 320, height: 640, colorScheme: 'light', fontScale: 2, isFullLength: true },
  { width: 320, height: 640, colorScheme: 'dark', fontScale: 2, isFullLength: false },
];

export const DESKTOP_VARIANTS: Variant[] = [
  { width: 1100, height: 760, colorScheme: 'light', fontScale: 1, isFullLength: false },
  { width: 1100, height: 760, colorScheme: 'dark', fontScale: 1, isFullLength: false },
];

export function describeVariant({ width, colorScheme, fontScale }: Variant): string {
  return `${width} points, ${colorScheme}, ${fontScale * 100}% text`;
}

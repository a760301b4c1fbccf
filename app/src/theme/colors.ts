import { useCSSVariable } from 'uniwind';

/** A color that carries a meaning or identifies a topic. */
export type Tone =
  | 'accent'
  | 'success'
  | 'warning'
  | 'danger'
  | 'muted'
  | 'blue'
  | 'orange'
  | 'violet'
  | 'brown'
  | 'pink';

/** The `--color-*` variables of colors.css that code reads. */
export type ColorToken =
  | Tone
  | 'accent-foreground'
  | 'backdrop'
  | 'background'
  | 'border'
  | 'danger-foreground'
  | 'foreground'
  | 'separator'
  | 'surface'
  | 'surface-secondary'
  | `hero-${'start' | 'end' | 'foreground' | 'muted' | 'accent'}`
  | `gauge-${'success' | 'warning' | 'danger'}`;

/** Resolves a token for props that take no class name, such as those of SVG and charts. */
export function useColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`));
}

/** Tailwind finds class names by scanning the source, so each is written out. */
export const TONE_CLASSES: Record<Tone, Record<'text' | 'fill' | 'tint' | 'border', string>> = {
  accent: {
    text: 'text-accent',
    fill: 'bg-accent',
    tint: 'bg-accent/12',
    border: 'border-accent/40',
  },
  success: {
    text: 'text-success',
    fill: 'bg-success',
    tint: 'bg-success/12',
    border: 'border-success/40',
  },
  warning: {
    text: 'text-warning',
    fill: 'bg-warning',
    tint: 'bg-warning/12',
    border: 'border-warning/40',
  },
  danger: {
    text: 'text-danger',
    fill: 'bg-danger',
    tint: 'bg-danger/12',
    border: 'border-danger/40',
  },
  muted: { text: 'text-muted', fill: 'bg-muted', tint: 'bg-muted/12', border: 'border-muted/40' },
  blue: { text: 'text-blue', fill: 'bg-blue', tint: 'bg-blue/12', border: 'border-blue/40' },
  orange: {
    text: 'text-orange',
    fill: 'bg-orange',
    tint: 'bg-orange/12',
    border: 'border-orange/40',
  },
  violet: {
    text: 'text-violet',
    fill: 'bg-violet',
    tint: 'bg-violet/12',
    border: 'border-violet/40',
  },
  brown: { text: 'text-brown', fill: 'bg-brown', tint: 'bg-brown/12', border: 'border-brown/40' },
  pink: { text: 'text-pink', fill: 'bg-pink', tint: 'bg-pink/12', border: 'border-pink/40' },
};

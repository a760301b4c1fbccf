export const TONE_CLASSES = {
  neutral: 'bg-default text-muted',
  accent: 'bg-tint text-accent',
  success: 'bg-tint text-success',
  warning: 'bg-tint text-warning',
  danger: 'bg-tint text-danger',
  blue: 'bg-tint text-blue',
  orange: 'bg-tint text-orange',
  violet: 'bg-tint text-violet',
  brown: 'bg-tint text-brown',
  pink: 'bg-tint text-pink',
};

export type Tone = keyof typeof TONE_CLASSES;

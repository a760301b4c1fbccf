export const TONE_CLASSES = {
  neutral: 'bg-default text-muted',
  accent: 'bg-accent/12 text-accent',
  success: 'bg-success/12 text-success',
  warning: 'bg-warning/12 text-warning',
  danger: 'bg-danger/12 text-danger',
  blue: 'bg-blue/12 text-blue',
  orange: 'bg-orange/12 text-orange',
  violet: 'bg-violet/12 text-violet',
  brown: 'bg-brown/12 text-brown',
  pink: 'bg-pink/12 text-pink',
};

export type Tone = keyof typeof TONE_CLASSES;

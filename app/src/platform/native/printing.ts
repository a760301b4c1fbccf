import type { Printing } from '../printing';

export const nativePrinting: Printing = {};

import type { CategoryId } from '@/domain/learn/article';
import type { Tone } from '@/theme/colors';

export const CATEGORY_TONES: Record<CategoryId, Tone> = {
  basics: 'accent',
  tests: 'blue',
  nutrition: 'success',
  activity: 'orange',
  alcohol: 'violet',
  hepatitis: 'warning',
  medicines: 'pink',
  cirrhosis: 'brown',
};

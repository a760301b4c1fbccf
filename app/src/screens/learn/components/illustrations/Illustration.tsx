import { cn } from 'heroui-native/utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { CATEGORY_TONES } from '@/components/learn/categoryTones';
import type { CategoryId } from '@/domain/learn/article';
import { TONE_CLASSES, useColor, type Tone } from '@/theme/colors';

import { DRAWING_HEIGHT, DRAWING_WIDTH, type Drawing } from './drawing';
import { BicycleDrawing, DrinksDrawing, SaladDrawing } from './lifestyleDrawings';
import {
  BloodTestDrawing,
  CheckUpDrawing,
  LiverDrawing,
  MedicineDrawing,
  ShieldDrawing,
} from './medicalDrawings';

const CATEGORY_DRAWINGS: Record<CategoryId, Drawing> = {
  basics: LiverDrawing,
  tests: BloodTestDrawing,
  nutrition: SaladDrawing,
  activity: BicycleDrawing,
  alcohol: DrinksDrawing,
  hepatitis: ShieldDrawing,
  medicines: MedicineDrawing,
  cirrhosis: CheckUpDrawing,
};

interface IllustrationProps {
  drawing: Drawing;
  tone: Tone;
  /** Sets the size of the tinted panel, to which the drawing scales. */
  className: string;
}

export function Illustration({
  drawing: Shapes,
  tone,
  className,
}: IllustrationProps): ReactElement {
  return (
    <View aria-hidden className={cn('rounded-2xl p-1.5', TONE_CLASSES[tone].tint, className)}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Shapes color={useColor(tone)} paperColor={useColor('surface')} />
        </G>
      </Svg>
    </View>
  );
}

export function CategoryIllustration({
  categoryId,
  className,
}: {
  categoryId: CategoryId;
  className: string;
}): ReactElement {
  return (
    <Illustration
      drawing={CATEGORY_DRAWINGS[categoryId]}
      tone={CATEGORY_TONES[categoryId]}
      className={className}
    />
  );
}

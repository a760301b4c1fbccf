import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { OptionCard } from '@/components/fields/OptionCard';
import { Footnote } from '@/components/Footnote';
import { SectionHeading } from '@/components/SectionHeading';
import { DEFAULT_UNITS, type UnitSystem } from '@/domain/profile/profile';
import { useServices } from '@/stores/useServices';

import { StepLayout } from './components/StepLayout';
import { UnitExamples } from './components/UnitExamples';

export function ChooseUnitsScreen(): ReactElement {
  const navigation = useNavigation();
  const { locale } = useServices();
  const [unitSystem, setUnitSystem] = useState<UnitSystem>(
    locale.usesImperialUnits ? 'imperial' : 'metric',
  );

  return (
    <StepLayout
      stepNumber={2}
      title="Choose your units"
      introduction="Pick the ones you know best."
      footer={
        <Button label="Continue" onPress={() => navigation.navigate('AboutYou', { unitSystem })} />
      }
    >
      <View role="radiogroup" aria-label="Units" className="gap-3">
        <OptionCard
          title="Metric"
          description="Kilograms, centimetres, mmol/L"
          isSelected={unitSystem === 'metric'}
          onPress={() => setUnitSystem('metric')}
        />
        <OptionCard
          title="Imperial"
          description="Pounds, feet and inches, mg/dL"
          isSelected={unitSystem === 'imperial'}
          onPress={() => setUnitSystem('imperial')}
        />
      </View>
      <SectionHeading>For example</SectionHeading>
      <UnitExamples units={DEFAULT_UNITS[unitSystem]} />
      <Footnote>Prefer stones, or a mix? You can change each unit in Settings.</Footnote>
    </StepLayout>
  );
}

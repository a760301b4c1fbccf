import { CALCULATOR_TEXTS } from '@content/calculatorTexts';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useDiscardGuard } from '@/components/feedback/useDiscardGuard';
import { FieldRow } from '@/components/fields/FieldRow';
import { TestDateField } from '@/components/labs/TestDateField';
import { useConfirmLabValues } from '@/components/labs/useConfirmLabValues';
import { ValueField } from '@/components/labs/ValueField';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import {
  calculateScore,
  CALCULATOR_FIELDS,
  type CalculatorKind,
} from '@/domain/calculators/calculation';
import { getLabUnitIds } from '@/domain/labs/valuesForm';
import type { Quantity } from '@/domain/units/quantity';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { PrefillCard } from './components/PrefillCard';
import { useCalculatorForm } from './hooks/useCalculatorForm';

export function CalculatorScreen({
  route,
}: StaticScreenProps<{ kind: CalculatorKind }>): ReactElement {
  const { kind } = route.params;
  const navigation = useNavigation();
  const confirmLabValues = useConfirmLabValues();
  const isLargeText = useIsLargeText();
  const form = useCalculatorForm(kind);
  const { ageYears, ...otherFields }: Record<string, Quantity> = CALCULATOR_FIELDS[kind];
  useDiscardGuard(form.formState.isDirty);

  const showResult = form.handleSubmit(async ({ localDate, values }) => {
    if (!(await confirmLabValues(values))) return;
    const input = form.getValues();
    // The values have been used, so leaving the form no longer needs a confirmation.
    form.reset(input);
    Keyboard.dismiss();
    navigation.navigate('NewResult', {
      score: calculateScore(kind, values, localDate),
      labUnitIds: getLabUnitIds(input),
    });
  });

  // At a large text size the introduction follows the fields, which it would push off the screen.
  const introduction = (
    <Text className="px-1 text-muted">{CALCULATOR_TEXTS[kind].introduction}</Text>
  );

  return (
    <Screen
      header={<Header title={`${CALCULATOR_TEXTS[kind].name} calculator`} />}
      footer={<Button label="Calculate" onPress={showResult} />}
    >
      {!isLargeText && introduction}
      <PrefillCard kind={kind} form={form} />
      <Card className="gap-4">
        <FieldRow>
          <TestDateField form={form} label={kind === 'bmi' ? 'Date weighed' : 'Date of test'} />
          {ageYears && <ValueField form={form} fieldId="ageYears" quantity={ageYears} />}
        </FieldRow>
        {Object.entries(otherFields).map(([fieldId, quantity]) => (
          <ValueField key={fieldId} form={form} fieldId={fieldId} quantity={quantity} />
        ))}
      </Card>
      {isLargeText && introduction}
    </Screen>
  );
}

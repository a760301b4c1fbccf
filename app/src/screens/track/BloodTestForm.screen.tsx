import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useDiscardGuard } from '@/components/feedback/useDiscardGuard';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowToast } from '@/components/feedback/useShowToast';
import { useSinglePress } from '@/components/feedback/useSinglePress';
import { FieldError } from '@/components/fields/Field';
import { FieldRow } from '@/components/fields/FieldRow';
import { TestDateField } from '@/components/labs/TestDateField';
import { useConfirmLabValues } from '@/components/labs/useConfirmLabValues';
import { useLabUnitIds } from '@/components/labs/useLabUnitIds';
import { ValueField } from '@/components/labs/ValueField';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import {
  BLOOD_TEST_FIELDS,
  bloodTestValuesSchema,
  hasMeasuredValue,
  type BloodTest,
} from '@/domain/labs/bloodTest';
import { DEFAULT_AST_UPPER_LIMIT } from '@/domain/labs/labFields';
import {
  createValuesFormInput,
  createValuesFormSchema,
  getLabUnitIds,
} from '@/domain/labs/valuesForm';
import { estimateAge } from '@/domain/profile/profile';
import { useToday } from '@/stores/clock';
import { useProfile } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';

const FORM_SCHEMA = createValuesFormSchema(BLOOD_TEST_FIELDS, { isOptional: true });

export function BloodTestFormScreen({
  route,
}: StaticScreenProps<{ saved?: BloodTest }>): ReactElement {
  const { saved } = route.params;
  const navigation = useNavigation();
  const { database, haptics, profile } = useServices();
  const today = useToday();
  const { birthYear } = useProfile();
  const labUnitIds = useLabUnitIds();
  const confirmLabValues = useConfirmLabValues();
  const runWrite = useRunWrite();
  const guardPress = useSinglePress();
  const showToast = useShowToast();

  const form = useForm({
    resolver: zodResolver(FORM_SCHEMA),
    defaultValues: createValuesFormInput(
      BLOOD_TEST_FIELDS,
      saved ?? {
        localDate: today,
        values: { ageYears: estimateAge(birthYear, today), astUpperLimit: DEFAULT_AST_UPPER_LIMIT },
        unitIds: labUnitIds,
      },
    ),
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const formError = form.formState.errors.root?.message;

  const saveTest = form.handleSubmit(async ({ localDate, values }) => {
    if (!hasMeasuredValue(values)) {
      form.setError('root', { message: 'Enter at least one result from your report.' });
      return;
    }
    if (!(await confirmLabValues(values))) return;
    runWrite(() => {
      const draft = {
        localDate,
        values: bloodTestValuesSchema.parse(values),
        unitIds: getLabUnitIds(form.getValues()),
      };
      profile.saveLabUnits(draft.unitIds);
      const { id } = saved
        ? database.bloodTests.replace(saved, draft)
        : database.bloodTests.save(draft);
      haptics.playSuccess();
      showToast('Blood test saved');
      allowLeaving();
      if (saved) navigation.goBack();
      else navigation.dispatch(StackActions.replace('BloodTest', { id }));
    });
  });

  function renderField(fieldId: keyof typeof BLOOD_TEST_FIELDS): ReactElement {
    return (
      <ValueField
        key={fieldId}
        form={form}
        fieldId={fieldId}
        quantity={BLOOD_TEST_FIELDS[fieldId]}
      />
    );
  }

  return (
    <Screen
      header={<Header title={saved ? 'Edit blood test' : 'Add blood test'} />}
      footer={
        <>
          {formError !== undefined && <FieldError message={formError} />}
          <Button label="Save" onPress={() => guardPress(saveTest)} />
        </>
      }
    >
      <Text className="px-1 text-muted">
        Copy what your report has, in its own units. Leave the rest empty.
      </Text>
      <Card className="gap-4">
        <FieldRow>
          <TestDateField form={form} label="Date of test" />
          {renderField('ageYears')}
        </FieldRow>
      </Card>
      <SectionHeading>For FIB-4 and APRI</SectionHeading>
      <Card className="gap-4">
        {(['alt', 'ast', 'plateletCount', 'astUpperLimit'] as const).map(renderField)}
      </Card>
      <SectionHeading>Other results</SectionHeading>
      <Card className="gap-4">
        {(['ggt', 'bilirubin', 'albumin', 'liverStiffness'] as const).map(renderField)}
      </Card>
    </Screen>
  );
}

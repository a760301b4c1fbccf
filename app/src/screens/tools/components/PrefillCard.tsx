import Scale from 'lucide-react-native/icons/scale';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import type { ValuesForm } from '@/components/labs/valuesForm';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { CALCULATOR_FIELDS, type CalculatorKind } from '@/domain/calculators/calculation';
import { DEFAULT_AST_UPPER_LIMIT } from '@/domain/labs/labFields';
import { createValuesFormInput } from '@/domain/labs/valuesForm';
import { estimateAge } from '@/domain/profile/profile';
import { useProfile } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

type Prefill = Parameters<typeof createValuesFormInput>[1];

function useWeightPrefill(): Prefill | undefined {
  const { heightCm, units } = useProfile();
  const weight = useSnapshot(useServices().database.measurements.weight).findLatest();
  return (
    weight && {
      localDate: weight.localDate,
      values: { weightKg: weight.value1, heightCm },
      unitIds: { weightKg: units.weight, heightCm: units.height },
    }
  );
}

function useBloodTestPrefill(): Prefill | undefined {
  const { birthYear } = useProfile();
  const test = useSnapshot(useServices().database.bloodTests).findLatest(
    ({ values }) => values.ast !== null || values.plateletCount !== null,
  );
  return (
    test && {
      ...test,
      values: {
        ...test.values,
        ageYears: test.values.ageYears ?? estimateAge(birthYear, test.localDate),
        astUpperLimit: test.values.astUpperLimit ?? DEFAULT_AST_UPPER_LIMIT,
      },
    }
  );
}

/** Offers to fill the form from the latest blood test, or for BMI from the latest weight. */
export function PrefillCard({
  kind,
  form,
}: {
  kind: CalculatorKind;
  form: ValuesForm;
}): ReactElement | null {
  const { dateFormatter } = useServices();
  const weightPrefill = useWeightPrefill();
  const bloodTestPrefill = useBloodTestPrefill();
  const prefill = kind === 'bmi' ? weightPrefill : bloodTestPrefill;
  if (!prefill) return null;

  const title = kind === 'bmi' ? 'Latest weight' : 'Latest blood test';
  return (
    <ListGroup>
      <ListRow
        icon={kind === 'bmi' ? Scale : TestTube}
        tone={kind === 'bmi' ? 'accent' : 'danger'}
        title={title}
        description={dateFormatter.formatDate(prefill.localDate)}
        trailing={
          <Button
            label="Use"
            accessibleLabel={`Use ${title.toLowerCase()}`}
            variant="secondary"
            isCompact
            onPress={() => form.reset(createValuesFormInput(CALCULATOR_FIELDS[kind], prefill))}
          />
        }
      />
    </ListGroup>
  );
}

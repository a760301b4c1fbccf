import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { Field } from '@/components/fields/Field';
import { InputBox } from '@/components/fields/InputBox';
import { Text } from '@/components/Text';
import {
  MAX_NAME_LENGTH,
  MAX_QUESTIONS_LENGTH,
  type VisitDetails,
} from '@/domain/reports/reportOptions';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

const QUESTIONS_MIN_HEIGHT = 104;

/** Saves each change, so that questions can be collected in the weeks before a visit. */
export function VisitDetailsCard(): ReactElement {
  const { visitDetails } = useServices().database;
  const { name, questions } = useSnapshot(visitDetails);
  const runWrite = useRunWrite();

  function saveChanges(changes: Partial<VisitDetails>): void {
    runWrite(() => visitDetails.setValue({ ...visitDetails.getSnapshot(), ...changes }));
  }

  return (
    <Card>
      <Field label="Your name" hint="Optional">
        <InputBox
          aria-label="Your name"
          autoCapitalize="words"
          autoComplete="name"
          maxLength={MAX_NAME_LENGTH}
          value={name}
          onChangeText={(text) => saveChanges({ name: text })}
        />
      </Field>
      <Field label="Questions for your visit" hint="One per line">
        <InputBox
          aria-label="Questions for your visit"
          multiline
          placeholder="For example: do I need a scan?"
          maxLength={MAX_QUESTIONS_LENGTH}
          style={{ minHeight: QUESTIONS_MIN_HEIGHT }}
          textAlignVertical="top"
          value={questions}
          onChangeText={(text) => saveChanges({ questions: text })}
        />
      </Field>
      <Text variant="caption">
        {questions.length < MAX_QUESTIONS_LENGTH
          ? 'Saved on this phone as you type.'
          : `That’s the limit of ${MAX_QUESTIONS_LENGTH} characters.`}
      </Text>
    </Card>
  );
}

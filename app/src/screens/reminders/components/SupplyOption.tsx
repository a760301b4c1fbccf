import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/SwitchRow';

import type { CountForm } from '../hooks/useCountForm';
import { CountFields } from './CountFields';

interface SupplyOptionProps {
  form: CountForm;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The optional first count, in the form of a new medication reminder. */
export function SupplyOption({ form, isOn, onChange }: SupplyOptionProps): ReactElement {
  return (
    <ListGroup>
      <View>
        <SwitchRow
          title="Track supply"
          description="Get a warning a week before it runs out"
          isOn={isOn}
          onChange={onChange}
        />
        {isOn && (
          <View className="gap-4 pb-3">
            <CountFields form={form} />
          </View>
        )}
      </View>
    </ListGroup>
  );
}

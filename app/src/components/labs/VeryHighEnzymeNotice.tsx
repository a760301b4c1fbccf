import { CAUTION_TEXTS } from '@content/calculatorTexts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { Notice } from '../Notice';

export function VeryHighEnzymeNotice(): ReactElement {
  const navigation = useNavigation();
  return (
    <Notice tone="danger" {...CAUTION_TEXTS.veryHighEnzyme}>
      <Button
        label="Warning signs"
        variant="danger"
        isCompact
        onPress={() => navigation.navigate('WarningSigns')}
      />
    </Notice>
  );
}

import { CAUTION_TEXTS } from '@content/calculatorTexts';
import type { ReactElement } from 'react';

import { Notice } from '../Notice';
import { WarningSignsButton } from '../WarningSignsButton';

export function VeryHighEnzymeNotice(): ReactElement {
  return (
    <Notice tone="danger" {...CAUTION_TEXTS.veryHighEnzyme}>
      <WarningSignsButton variant="danger" />
    </Notice>
  );
}

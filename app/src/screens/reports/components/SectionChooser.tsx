import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { ListGroup } from '@/components/ListGroup';
import { ProLockCard } from '@/components/pro/ProLockCard';
import { StatusChip } from '@/components/StatusChip';
import { SwitchRow } from '@/components/SwitchRow';
import { SECTION_IDS, type SectionId } from '@/domain/reports/reportOptions';
import { getSectionTitle } from '@/domain/reports/reportTexts';
import { useIsPro } from '@/stores/useIsPro';

import { SECTION_APPEARANCES } from '../sectionAppearance';

interface SectionChooserProps {
  sectionIds: readonly SectionId[];
  onChange(sectionIds: readonly SectionId[]): void;
}

/** Without Pro, it lists the sections and offers Pro. */
export function SectionChooser({ sectionIds, onChange }: SectionChooserProps): ReactElement {
  if (!useIsPro()) {
    return (
      <>
        <Card>
          <View className="flex-row flex-wrap gap-2">
            {sectionIds.map((id) => (
              <StatusChip key={id} {...SECTION_APPEARANCES[id]} label={getSectionTitle(id)} />
            ))}
          </View>
        </Card>
        <ProLockCard
          title="Make it your own"
          body="With Pro, you choose any dates and which sections to share."
        />
      </>
    );
  }

  return (
    <>
      <ListGroup>
        {SECTION_IDS.map((id) => (
          <SwitchRow
            key={id}
            {...SECTION_APPEARANCES[id]}
            title={getSectionTitle(id)}
            isOn={sectionIds.includes(id)}
            onChange={(isOn) =>
              onChange(isOn ? [...sectionIds, id] : sectionIds.filter((other) => other !== id))
            }
          />
        ))}
      </ListGroup>
      <Footnote>
        Calculations show their inputs, such as your weight and blood test values.
      </Footnote>
    </>
  );
}

import type { ReactElement } from 'react';

import { useRunWrite } from '@/components/feedback/useRunWrite';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { ACTION_TYPE_IDS, type ActionTypeId } from '@/domain/habits/actionLog';
import { useServices } from '@/stores/useServices';
import { ACTION_APPEARANCES } from '@/theme/actionAppearance';

import { useVisibleActionTypes } from './hooks/useVisibleActionTypes';

const DESCRIPTIONS: Record<ActionTypeId, string> = {
  water: 'Hide this if you’ve been told to limit fluids',
  vegetables: 'A serving with a meal',
  walk: 'Or any similar activity',
  alcoholFree: 'Counts once a day',
  coffee: 'Only if it agrees with you',
  medication: 'Taken as prescribed',
};

export function ChooseHabitsScreen(): ReactElement {
  const { profile } = useServices();
  const runWrite = useRunWrite();
  const visibleIds = useVisibleActionTypes();

  function setVisibility(changedId: ActionTypeId, isVisible: boolean): void {
    const hiddenActionTypeIds = ACTION_TYPE_IDS.filter((id) =>
      id === changedId ? !isVisible : !visibleIds.includes(id),
    );
    runWrite(() => profile.updateProfile({ hiddenActionTypeIds }));
  }

  return (
    <Screen header={<Header title="Choose your habits" />}>
      <ListGroup>
        {ACTION_TYPE_IDS.map((id) => {
          const { label, icon, tone } = ACTION_APPEARANCES[id];
          const isVisible = visibleIds.includes(id);
          return (
            <SwitchRow
              key={id}
              icon={icon}
              tone={tone}
              title={label}
              description={DESCRIPTIONS[id]}
              isOn={isVisible}
              isDisabled={isVisible && visibleIds.length === 1}
              onChange={(isOn) => setVisibility(id, isOn)}
            />
          );
        })}
      </ListGroup>
      <Footnote>
        Hiding a habit keeps everything you’ve logged. At least one stays on Today.
      </Footnote>
    </Screen>
  );
}

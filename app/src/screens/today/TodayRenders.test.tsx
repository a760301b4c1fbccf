import { pressControl, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { createDetails } from '@/domain/reminders/reminders.fixture';
import { LearnScreen } from '@/screens/learn/Learn.screen';
import { RemindersScreen } from '@/screens/reminders/Reminders.screen';
import { ToolsScreen } from '@/screens/tools/Tools.screen';
import { TrackScreen } from '@/screens/track/Track.screen';
import { createWeightDraft } from '@/storage/records.fixture';

import { TodayScreen } from './Today.screen';

const SCREENS: Record<string, ComponentType> = {
  Track: TrackScreen,
  Tools: ToolsScreen,
  Reminders: RemindersScreen,
  Learn: LearnScreen,
  Today: TodayScreen,
};

/** A render gives each element that it returns a new props object. */
function listProps(name: string): object[] {
  return screen
    .UNSAFE_getByType(SCREENS[name]!)
    .findAll(() => true)
    .map(({ props }) => props);
}

test('a tile tap re-renders Today and no other mounted tab', async () => {
  await renderApp({
    arrange({ services }) {
      services.database.measurements.weight.save(createWeightDraft(80));
      services.reminders.schedules.createReminder(createDetails());
    },
  });
  const names = Object.keys(SCREENS);
  for (const name of names) await pressControl(new RegExp(`^${name}`), 'tab');
  const initialProps = new Set(names.flatMap(listProps));

  await pressControl(/^Water, /);

  const renderedNames = names.filter((name) =>
    listProps(name).some((props) => !initialProps.has(props)),
  );
  expect(renderedNames).toEqual(['Today']);
});

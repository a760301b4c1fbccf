import { ChooseHabitsScreen } from './ChooseHabits.screen';
import { DayEntriesScreen } from './DayEntries.screen';
import { WeekScreen } from './Week.screen';

export const TODAY_ROUTES = {
  ChooseHabits: ChooseHabitsScreen,
  DayEntries: DayEntriesScreen,
  Week: WeekScreen,
};

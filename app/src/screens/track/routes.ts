import { BloodTestScreen } from './BloodTest.screen';
import { BloodTestFormScreen } from './BloodTestForm.screen';
import { BloodTestsScreen } from './BloodTests.screen';
import { InsightsScreen } from './Insights.screen';
import { MeasurementScreen } from './Measurement.screen';

export const TRACK_ROUTES = {
  BloodTest: BloodTestScreen,
  BloodTestForm: BloodTestFormScreen,
  BloodTests: BloodTestsScreen,
  Insights: InsightsScreen,
  Measurement: MeasurementScreen,
};

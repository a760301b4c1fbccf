import { CalculatorScreen } from './Calculator.screen';
import { HistoryScreen } from './History.screen';
import { NewResultScreen } from './NewResult.screen';
import { SavedResultScreen } from './SavedResult.screen';
import { ScoreResultScreen } from './ScoreResult.screen';

export const TOOLS_ROUTES = {
  Calculator: CalculatorScreen,
  History: HistoryScreen,
  NewResult: NewResultScreen,
  SavedResult: SavedResultScreen,
  ScoreResult: ScoreResultScreen,
};

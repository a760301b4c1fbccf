import { NewScreenerResultScreen } from './NewScreenerResult.screen';
import { SavedScreenerResultScreen } from './SavedScreenerResult.screen';
import { ScreenerScreen } from './Screener.screen';
import { ScreenerQuestionsScreen } from './ScreenerQuestions.screen';

export const SCREENER_ROUTES = {
  NewScreenerResult: NewScreenerResultScreen,
  SavedScreenerResult: SavedScreenerResultScreen,
  Screener: ScreenerScreen,
  ScreenerQuestions: ScreenerQuestionsScreen,
};

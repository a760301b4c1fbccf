import { DeleteDataScreen } from './DeleteData.screen';
import { PrivacyScreen } from './Privacy.screen';

export const PRIVACY_ROUTES = {
  DeleteData: DeleteDataScreen,
  Privacy: PrivacyScreen,
};

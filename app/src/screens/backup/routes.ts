import { BackupScreen } from './Backup.screen';
import { BackupPassphraseScreen } from './BackupPassphrase.screen';
import { OnboardingRestoreScreen } from './OnboardingRestore.screen';
import { RestoreBackupScreen } from './RestoreBackup.screen';

export const BACKUP_ROUTES = {
  Backup: BackupScreen,
  BackupPassphrase: BackupPassphraseScreen,
  RestoreBackup: RestoreBackupScreen,
};

/** The restored profile ends onboarding, which closes this screen. */
export const BACKUP_ONBOARDING_ROUTES = { OnboardingRestore: OnboardingRestoreScreen };

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/stores/useServices';

/** Opens Privacy after Health Connect's privacy policy link launched or resumed the app. */
export function HealthPrivacyLinkRouter(): null {
  const navigation = useNavigation();
  const { appLifecycle, healthImport } = useServices();

  useEffect(() => {
    function openPrivacyIfRequested(): void {
      if (healthImport.healthApp.consumePrivacyRequest()) navigation.navigate('Privacy');
    }
    openPrivacyIfRequested();
    return appLifecycle.addForegroundListener(openPrivacyIfRequested);
  }, [appLifecycle, healthImport, navigation]);

  return null;
}

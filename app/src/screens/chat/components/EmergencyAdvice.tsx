import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';

const TITLE = 'This may need help now';
const BODY =
  'Don’t wait for a reply here. Call your emergency number or go to an emergency department.';

export function EmergencyAdvice(): ReactElement {
  const navigation = useNavigation();
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${TITLE}. ${BODY}`), []);
  return (
    <View role="alert">
      <Notice tone="danger" icon={Siren} title={TITLE} body={BODY}>
        <Button
          isCompact
          variant="danger"
          label="What to do"
          onPress={() => navigation.navigate('WarningSigns')}
        />
      </Notice>
    </View>
  );
}

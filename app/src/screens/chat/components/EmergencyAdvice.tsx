import { CHAT_EMERGENCY_ADVICE } from '@content/warningSignPhrases';
import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useAnnounce } from '@/components/feedback/useAnnounce';
import { Notice } from '@/components/Notice';

export function EmergencyAdvice(): ReactElement {
  const navigation = useNavigation();
  const { title, body } = CHAT_EMERGENCY_ADVICE;
  const announce = useAnnounce();
  useEffect(() => announce(`${title}. ${body}`), [announce, title, body]);
  return (
    <View role="alert">
      <Notice tone="danger" icon={Siren} title={title} body={body}>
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

import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

import { ChatGreeting } from './ChatGreeting';
import { ChatHeader } from './ChatHeader';

export function ChatIntroduction(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      header={<ChatHeader />}
      footer={<Button label="Sign in to chat" onPress={() => navigation.navigate('SignIn')} />}
    >
      <ChatGreeting
        title="Ask a clinician"
        body="Get a written answer about your results, your medicines or daily life. It’s free."
      />
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          tone="blue"
          title="Write at any time"
          description="Licensed clinicians reply by the next weekday"
        />
        <ListRow
          icon={EyeOff}
          tone="violet"
          title="No name needed"
          description="You sign in with an email code, and the team sees only a patient number"
        />
      </ListGroup>
    </Screen>
  );
}

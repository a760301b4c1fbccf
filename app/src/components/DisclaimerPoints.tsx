import { DISCLAIMER_POINTS } from '@content/disclaimer';
import BookOpen from 'lucide-react-native/icons/book-open';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

export function DisclaimerPoints(): ReactElement {
  const { purpose, scores, emergencies } = DISCLAIMER_POINTS;
  return (
    <ListGroup>
      <ListRow icon={BookOpen} title={purpose.title} description={purpose.body} />
      <ListRow icon={Stethoscope} tone="blue" title={scores.title} description={scores.body} />
      <ListRow
        icon={Siren}
        tone="danger"
        title={emergencies.title}
        description={emergencies.body}
      />
    </ListGroup>
  );
}

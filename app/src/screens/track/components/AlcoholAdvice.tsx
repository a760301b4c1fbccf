import { WITHDRAWAL_WARNING } from '@content/disclaimer';
import { FLAG_TEXTS } from '@content/flagTexts';
import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { Footnote } from '@/components/Footnote';
import { ArticleRow } from '@/components/learn/ArticleRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

/** Shown while there is no alcohol flag, so that its absence does not read as safe. */
export function AlcoholAdvice(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <Footnote>{FLAG_TEXTS.unflaggedAlcoholNote}</Footnote>
      <ListGroup>
        <ListRow
          icon={Siren}
          tone="danger"
          title={WITHDRAWAL_WARNING.title}
          description="Don’t stop suddenly. See why."
          onPress={() =>
            navigation.navigate('WarningSigns', { leadingSectionId: 'alcoholWithdrawal' })
          }
        />
        <ArticleRow articleId="alcohol-units" />
      </ListGroup>
    </>
  );
}

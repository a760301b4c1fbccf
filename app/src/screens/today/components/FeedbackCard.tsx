import { useNavigation } from '@react-navigation/native';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { findBestComparison, formatFeedback } from '@/domain/habits/weeklyFeedback';

import { useWeeklyComparisons } from '../hooks/useWeeklyComparisons';

export function FeedbackCard(): ReactElement {
  const navigation = useNavigation();
  const bestComparison = findBestComparison(useWeeklyComparisons().comparisons);
  const isImproved =
    bestComparison !== undefined &&
    bestComparison.previousDayCount > 0 &&
    bestComparison.dayCount > bestComparison.previousDayCount;

  return (
    <ListGroup>
      <ListRow
        icon={isImproved ? TrendingUp : Sprout}
        title={bestComparison ? formatFeedback(bestComparison) : 'Your week starts with one tap'}
        description={isImproved ? 'Compared with this point last week' : 'Small steps add up'}
        onPress={() => navigation.navigate('Week')}
      />
    </ListGroup>
  );
}

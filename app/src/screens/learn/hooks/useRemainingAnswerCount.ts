import { countRemainingAnswers } from '@/domain/learn/faq';
import { useToday } from '@/stores/clock';
import { useIsPro } from '@/stores/useIsPro';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

/** Returns Infinity for a Pro user, who has no limit. */
export function useRemainingAnswerCount(): number {
  const remainingCount = countRemainingAnswers(
    useSnapshot(useServices().database.faqUsage),
    useToday(),
  );
  return useIsPro() ? Infinity : remainingCount;
}

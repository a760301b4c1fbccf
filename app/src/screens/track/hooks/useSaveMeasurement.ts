import { FLAG_ARTICLE_IDS } from '@content/articleLinks';
import { FLAG_TEXTS } from '@content/flagTexts';
import { useNavigation } from '@react-navigation/native';

import { useConfirm } from '@/components/feedback/DialogProvider';
import { useShowToast } from '@/components/feedback/useShowToast';
import { findAdviceFlag } from '@/domain/measurements/adviceWindow';
import type { Flag } from '@/domain/measurements/flags';
import type { Measurement } from '@/domain/measurements/measurement';
import type { Draft } from '@/domain/records/record';
import { saveMeasurement } from '@/services/measurement.service';
import { useServices } from '@/stores/useServices';
import { MEASUREMENT_APPEARANCES } from '@/theme/measurementAppearance';

/** Returns a function that saves a measurement and tells the user what follows from it. It can throw. */
export function useSaveMeasurement(): (draft: Draft<Measurement>, replaced?: Measurement) => void {
  const navigation = useNavigation();
  const services = useServices();
  const confirm = useConfirm();
  const showToast = useShowToast();

  async function showAdvice({ id, linksToWarningSigns }: Flag): Promise<void> {
    const { title, explanation, advice } = FLAG_TEXTS.byFlagId[id];
    const isConfirmed = await confirm({
      title,
      // The advice leads, because at a large text size only the first lines are visible.
      body: `${advice}\n\nYour reading is saved. ${explanation}`,
      confirmLabel: linksToWarningSigns ? 'See warning signs' : 'Learn more',
      cancelLabel: 'Got it',
    });
    if (!isConfirmed) return;
    if (linksToWarningSigns) navigation.navigate('WarningSigns');
    else navigation.navigate('Article', { articleId: FLAG_ARTICLE_IDS[id] });
  }

  return (draft, replaced) => {
    const { reading, previousReading, hasRemovedAlcoholFreeLog } = saveMeasurement(
      services,
      draft,
      replaced,
    );
    services.haptics.playSuccess();

    const flag = findAdviceFlag(reading, previousReading, services.clock.getNow());
    if (flag) {
      void showAdvice(flag);
    } else if (hasRemovedAlcoholFreeLog) {
      showToast('Saved. That day no longer counts as alcohol-free.');
    } else {
      showToast(`${MEASUREMENT_APPEARANCES[draft.kind].label} saved`);
    }
  };
}

import { FLAG_TEXTS } from '@content/flagTexts';
import { useNavigation } from '@react-navigation/native';

import { useConfirm } from '@/components/feedback/DialogProvider';
import { useShowToast } from '@/components/feedback/useShowToast';
import { isAdviceImmediate } from '@/domain/measurements/adviceWindow';
import type { Flag } from '@/domain/measurements/flags';
import type { Measurement } from '@/domain/measurements/measurement';
import type { Draft } from '@/domain/records/record';
import { saveMeasurement } from '@/services/measurement.service';
import { useServices } from '@/stores/useServices';
import { MEASUREMENT_APPEARANCES } from '@/theme/measurementAppearance';

/** Returns a function that saves a measurement and tells the user what follows from it. It can throw. */
export function useSaveMeasurement(): (draft: Draft<Measurement>, previous?: Measurement) => void {
  const navigation = useNavigation();
  const services = useServices();
  const confirm = useConfirm();
  const showToast = useShowToast();

  async function showAdvice(flag: Flag): Promise<void> {
    const { title, explanation, advice } = FLAG_TEXTS.byFlagId[flag.id];
    const isConfirmed = await confirm({
      title,
      body: `${explanation}\n\n${advice}`,
      confirmLabel: 'See warning signs',
      cancelLabel: 'Close',
    });
    if (isConfirmed) navigation.navigate('WarningSigns');
  }

  return (draft, previous) => {
    const { flags, hasRemovedAlcoholFreeLog } = saveMeasurement(services, draft, previous);
    services.haptics.playSuccess();

    const flag = flags.find(({ linksToWarningSigns }) => linksToWarningSigns);
    if (flag && isAdviceImmediate(draft, services.clock.getNow())) void showAdvice(flag);
    else if (hasRemovedAlcoholFreeLog)
      showToast('Saved. That day no longer counts as alcohol-free.');
    else showToast(`${MEASUREMENT_APPEARANCES[draft.kind].label} saved`);
  };
}

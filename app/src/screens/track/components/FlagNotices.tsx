import { FLAG_ARTICLE_IDS } from '@content/articleLinks';
import { FLAG_TEXTS } from '@content/flagTexts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { WarningSignsButton } from '@/components/WarningSignsButton';
import { isAdviceCurrent } from '@/domain/measurements/adviceWindow';
import { useNow } from '@/stores/clock';

import type { MeasurementStatus } from '../hooks/useMeasurementStatus';
import { FLAG_TONES } from './FlagChip';

export function FlagNotices({
  status: { latest, flags },
}: {
  status: MeasurementStatus;
}): ReactElement[] {
  const navigation = useNavigation();
  const isCurrent = isAdviceCurrent(latest, useNow());

  return (isCurrent ? flags : []).map(({ id, severity, linksToWarningSigns }) => {
    const { title, explanation, advice } = FLAG_TEXTS.byFlagId[id];
    return (
      <Notice key={id} tone={FLAG_TONES[severity]} title={title} body={`${explanation} ${advice}`}>
        {linksToWarningSigns && (
          <WarningSignsButton
            leadingSectionId={id === 'alcoholHigh' ? 'alcoholWithdrawal' : undefined}
          />
        )}
        <Button
          label="Learn more"
          accessibleLabel={`Learn more: ${title}`}
          variant="secondary"
          className="bg-surface"
          isCompact
          onPress={() => navigation.navigate('Article', { articleId: FLAG_ARTICLE_IDS[id] })}
        />
      </Notice>
    );
  });
}

import { FLAG_ARTICLE_IDS } from '@content/articleLinks';
import { FLAG_TEXTS } from '@content/flagTexts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { WarningSignsButton } from '@/components/WarningSignsButton';
import type { Flag } from '@/domain/measurements/flags';

import { FLAG_TONES } from './FlagChip';

export function FlagNotices({ flags }: { flags: Flag[] }): ReactElement[] {
  const navigation = useNavigation();

  return flags.map(({ id, severity, linksToWarningSigns }) => {
    const { title, explanation, advice } = FLAG_TEXTS.byFlagId[id];
    return (
      <Notice
        key={id}
        tone={FLAG_TONES[severity]}
        title={title}
        body={`${explanation}\n\n${advice}`}
      >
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

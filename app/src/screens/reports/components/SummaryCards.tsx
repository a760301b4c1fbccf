import Activity from 'lucide-react-native/icons/activity';
import Flag from 'lucide-react-native/icons/flag';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BulletList } from '@/components/BulletList';
import { Card } from '@/components/Card';
import { DetailCard } from '@/components/DetailCard';
import { Separator } from '@/components/ListGroup';
import { Text } from '@/components/Text';
import { formatNonBreakingDates } from '@/domain/dates/nonBreakingDates';
import type { Report } from '@/domain/reports/report';
import { REPORT_TEXTS } from '@/domain/reports/reportTexts';

import { SECTION_APPEARANCES } from '../sectionAppearance';
import { FactGrid, FlagRow, MedicineRow, ScoreRow } from './SummaryRows';

/** The content of the PDF's first page. */
export function SummaryCards({
  report: { facts, period, summary },
}: {
  report: Report;
}): ReactElement {
  const { scores, flags, latestReadings, medicines, alcohol, questions } = summary;
  return (
    <>
      <Card>
        <View>
          <Text variant="heading" role="heading">
            {REPORT_TEXTS.title}
          </Text>
          <Text variant="label" className="text-accent">
            {formatNonBreakingDates(period)}
          </Text>
        </View>
        <Separator />
        <FactGrid facts={facts} valueVariant="label" />
      </Card>
      {scores && (
        <DetailCard {...SECTION_APPEARANCES.scores} title={REPORT_TEXTS.scores}>
          {scores.map((score) => (
            <ScoreRow key={score.name} score={score} />
          ))}
        </DetailCard>
      )}
      {flags && (
        <DetailCard icon={Flag} tone="warning" title={REPORT_TEXTS.flags}>
          {flags.map((flag) => (
            <FlagRow key={flag.title} flag={flag} />
          ))}
          {flags.length === 0 && <Text variant="caption">{REPORT_TEXTS.noFlags}</Text>}
        </DetailCard>
      )}
      {medicines && (
        <DetailCard {...SECTION_APPEARANCES.adherence} title={REPORT_TEXTS.medicines}>
          {medicines.map((medicine) => (
            <MedicineRow key={medicine.id} medicine={medicine} />
          ))}
          <Text variant="caption">
            {medicines.length > 0 ? REPORT_TEXTS.unmarkedDoses : REPORT_TEXTS.noMedicines}
          </Text>
        </DetailCard>
      )}
      {alcohol && (
        <DetailCard {...SECTION_APPEARANCES.alcohol} title={REPORT_TEXTS.alcohol}>
          {alcohol.length > 0 && <FactGrid facts={alcohol} />}
          <Text variant="caption">
            {alcohol.length > 0 ? REPORT_TEXTS.alcoholUnit : REPORT_TEXTS.noAlcohol}
          </Text>
        </DetailCard>
      )}
      {questions.length > 0 && (
        <DetailCard icon={Stethoscope} title={REPORT_TEXTS.questions}>
          <BulletList items={questions} isOrdered />
        </DetailCard>
      )}
      {latestReadings.length > 0 && (
        <DetailCard icon={Activity} tone="blue" title={REPORT_TEXTS.latestReadings}>
          <FactGrid facts={latestReadings} />
        </DetailCard>
      )}
    </>
  );
}

import { DISCLAIMER_LINE } from '@content/disclaimer';
import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useSharePdf } from '@/components/feedback/useSharePdf';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { ProgressCard } from '@/components/ProgressCard';
import { SectionHeading } from '@/components/SectionHeading';
import type { Report } from '@/domain/reports/report';
import type { ReportOptions } from '@/domain/reports/reportOptions';
import { formatEmptySections } from '@/domain/reports/reportTexts';
import { useServices } from '@/stores/useServices';

import { SectionCard } from './components/SectionCard';
import { SummaryCards } from './components/SummaryCards';
import { useProgress } from './hooks/useProgress';

function ShareButton({ report }: { report: Report }): ReactElement {
  const { reports } = useServices();
  const { startSharing, isSharing } = useSharePdf(() => reports.shareReport(report));
  return <Button label="Share PDF" icon={Share} isLoading={isSharing} onPress={startSharing} />;
}

function ReportContent({ report }: { report: Report }): ReactElement {
  const { sections, emptySectionIds } = report;
  return (
    <>
      {sections.length === 0 && (
        <Notice
          tone="accent"
          title="Nothing logged in this period"
          body="Add a reading or a blood test in Track, and it will appear here."
        />
      )}
      <SummaryCards report={report} />
      {sections.length > 0 && <SectionHeading>Charts and tables</SectionHeading>}
      {sections.map((section) => (
        <SectionCard key={section.id} section={section} />
      ))}
      {sections.length > 0 && emptySectionIds.length > 0 && (
        <Footnote>{formatEmptySections(emptySectionIds)}</Footnote>
      )}
      <Footnote>{DISCLAIMER_LINE}</Footnote>
      <Footnote icon={LockOpen}>
        The PDF is made on this phone. It isn’t encrypted, so share it only with people you trust.
      </Footnote>
    </>
  );
}

export function ReportPreviewScreen({
  route,
}: StaticScreenProps<{ options: ReportOptions }>): ReactElement {
  const { reports } = useServices();
  const { percentage, onProgress } = useProgress();
  const {
    data: report,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['report', route.params.options],
    queryFn: ({ signal }) => reports.buildReport(route.params.options, { onProgress, signal }),
    // The report is built once per visit to this screen, and leaves memory with it.
    gcTime: 0,
    staleTime: Infinity,
    retry: false,
  });

  return (
    <Screen header={<Header title="Preview" />} footer={report && <ShareButton report={report} />}>
      {report && <ReportContent report={report} />}
      {!report && !isError && (
        <ProgressCard label="Putting your report together" percentage={percentage} />
      )}
      {isError && (
        <EmptyState
          icon={FileX}
          tone="warning"
          title="We couldn’t make this report"
          body="Sorrel couldn’t read part of your record. Nothing has changed."
        >
          <Button label="Try again" onPress={() => void refetch()} />
        </EmptyState>
      )}
    </Screen>
  );
}

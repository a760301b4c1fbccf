import { DISCLAIMER_LINE } from '@content/disclaimer';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { SectionHeading } from '@/components/SectionHeading';
import type { Report } from '@/domain/reports/report';
import type { ReportOptions } from '@/domain/reports/reportOptions';
import { formatEmptySections } from '@/domain/reports/reportTexts';
import { useServices } from '@/stores/useServices';

import { ProgressCard } from './components/ProgressCard';
import { SectionCard } from './components/SectionCard';
import { SummaryCards } from './components/SummaryCards';
import { useProgress } from './hooks/useProgress';

function ShareButton({ report }: { report: Report }): ReactElement {
  const { reports } = useServices();
  const confirm = useConfirm();
  const { mutate, isPending } = useMutation({
    mutationFn: () => reports.shareReport(report),
    gcTime: 0,
    onError(error) {
      console.warn('Sharing a report failed', error);
      void confirm({
        title: 'We couldn’t make the PDF',
        body: 'Your phone may be out of storage. Free up some space and try again.',
        confirmLabel: 'OK',
        cancelLabel: null,
      });
    },
  });
  return <Button label="Share PDF" icon={Share} isLoading={isPending} onPress={mutate} />;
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

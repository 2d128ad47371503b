import { useNavigation } from '@react-navigation/native';
import { findLastRecipientId } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, EmptyState, IconButton, Row, Screen } from '../../../components/ui';
import { useClaimPreview } from '../hooks/use-claim-preview';
import { type PeriodSource, useReportItems } from '../hooks/use-report-queries';
import { GenerateButton } from './GenerateButton';
import { IssueSection } from './IssueSection';
import { ClaimableLineSection, PrivateLineSection } from './LineSections';
import { PayrollSection } from './PayrollSection';
import { PeriodPicker, type PeriodSelection, selectMonth } from './PeriodPicker';
import { RecipientChip } from './RecipientSheet';
import { ReportListSection } from './ReportListSection';
import { TotalsCard } from './TotalsCard';

function NothingToClaim({ claimedTripCount }: { claimedTripCount: number }): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <Card>
      {claimedTripCount > 0 ? (
        <EmptyState icon="checkmark-circle-outline" tone="success" message={t('empty.allClaimed')} />
      ) : (
        <EmptyState icon="document-text-outline" message={t('empty.noTrips')} />
      )}
    </Card>
  );
}

interface ClaimBuilderProps {
  periodSource: PeriodSource;
  selection: PeriodSelection;
  onSelect: (selection: PeriodSelection) => void;
}

export function ClaimBuilder({ periodSource, selection, onSelect }: ClaimBuilderProps): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { data: reportItems = [] } = useReportItems();
  const lastRecipientId = findLastRecipientId(reportItems.map((item) => item.header));
  const { preview, choices, updateChoices } = useClaimPreview(periodSource, lastRecipientId);
  const { source } = periodSource;
  const hasClaimableTrips = preview.claimableLines.length > 0;

  function toggleDateRange(): void {
    onSelect(selection.isDateRange ? selectMonth(selection.period.from) : { ...selection, isDateRange: true });
  }

  return (
    <Screen
      title={t('title')}
      headerRight={
        <>
          <IconButton
            icon="calendar-outline"
            label={t(selection.isDateRange ? 'period.month' : 'period.dateRange')}
            isFilled={selection.isDateRange}
            onPress={toggleDateRange}
          />
          <IconButton
            icon="bar-chart-outline"
            label={t('year.title')}
            onPress={() => navigation.navigate('ReportYear', { year: Number(selection.period.from.slice(0, 4)) })}
          />
        </>
      }
      footer={
        hasClaimableTrips && (
          <GenerateButton
            source={source}
            preview={preview}
            onGenerated={(reportId) => navigation.navigate('ReportDetail', { reportId })}
          />
        )
      }
    >
      <PeriodPicker selection={selection} onChange={onSelect} />
      <Row isWrapping gap="sm">
        <RecipientChip
          recipients={source.recipients}
          selectedId={preview.recipientId}
          onPick={({ id }) => updateChoices({ recipientId: id })}
        />
        <Chip
          label={t('includePrivate')}
          isSelected={choices.includePrivate}
          onPress={() => updateChoices({ includePrivate: !choices.includePrivate })}
        />
      </Row>
      <ReportListSection title={t('openReports')} items={reportItems.filter((item) => item.needsAction)} />
      <IssueSection kind="blockers" preview={preview} />
      {hasClaimableTrips && <TotalsCard label={t('totals.toClaim')} changes={preview} />}
      <IssueSection kind="warnings" preview={preview} />
      {hasClaimableTrips ? (
        <>
          <PayrollSection changes={preview} />
          <ClaimableLineSection
            lines={preview.claimableLines}
            excludedTripIds={choices.excludedTripIds}
            claimedTripCount={preview.claimedTripCount}
            onChange={(excludedTripIds) => updateChoices({ excludedTripIds })}
          />
        </>
      ) : (
        <NothingToClaim claimedTripCount={preview.claimedTripCount} />
      )}
      <PrivateLineSection lines={preview.privateLines} />
      <ReportListSection title={t('pastReports')} items={reportItems.filter((item) => !item.needsAction)} />
    </Screen>
  );
}

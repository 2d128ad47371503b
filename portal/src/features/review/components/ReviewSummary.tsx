import { Button, Group, Text } from '@mantine/core';
import { sumKm, sumNok } from '@veilogg/domain/allowance';
import type { AnsweredGroup } from '@veilogg/domain/proposals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDone } from 'react-icons/io5';
import { SummaryCard } from '../../../components/ui/SummaryCard';
import { useFormat } from '../../../i18n/use-format';

interface ReviewSummaryProps {
  groups: AnsweredGroup[];
  isSaving: boolean;
  onConfirm: (groups: AnsweredGroup[]) => void;
}

function countTrips(groups: AnsweredGroup[]): number {
  return groups.flatMap((group) => group.items).length;
}

export function ReviewSummary({ groups, isSaving, onConfirm }: ReviewSummaryProps): ReactElement {
  const { t } = useTranslation(['review', 'logbook']);
  const { formatKm, formatNok } = useFormat();
  const readyGroups = groups.filter((group) => group.isReady);
  const readyCount = countTrips(readyGroups);
  const draftCount = countTrips(groups);
  const totals = readyGroups.map((group) => group.totals);
  return (
    <>
      <SummaryCard
        mainFigure={{ label: t('readyTotal'), value: formatNok(sumNok(totals.map(({ totalNok }) => totalNok))) }}
        figures={[
          { label: t('logbook:tableLabel'), value: t('readyCount', { readyCount, draftCount }) },
          { label: t('logbook:totals.workDistance'), value: formatKm(sumKm(totals.map(({ workKm }) => workKm))) },
          {
            label: t('logbook:totals.expenses'),
            value: formatNok(sumNok(totals.map(({ expensesNok }) => expensesNok))),
          },
        ]}
      />
      <Group justify="space-between">
        <Text size="sm" c="dimmed" flex="1 1 14rem">
          {t('hint')}
        </Text>
        <Button
          leftSection={<IoCheckmarkDone size={18} aria-hidden />}
          disabled={readyCount === 0}
          loading={isSaving}
          onClick={() => onConfirm(readyGroups)}
        >
          {readyCount === draftCount ? t('confirmAll') : t('confirmReady', { count: readyCount })}
        </Button>
      </Group>
    </>
  );
}

import { Box, Group, Paper, Text } from '@mantine/core';
import { getTripRate, listAllowanceTerms } from '@veilogg/domain/allowance';
import { describeAllowanceTerm } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useLanguage } from '../../../i18n/use-format';
import { useAccount } from '../../account/hooks/use-account';
import type { TripEditor } from '../hooks/use-trip-editor';
import { TripStateBadge } from './TripStateBadge';

export function AmountCard({ editor: { editedTrip, storedTrip } }: { editor: TripEditor }): ReactElement {
  const { t } = useTranslation('trips');
  const language = useLanguage();
  const { formatNok } = useFormat();
  const { rateTables } = useAccount();
  const terms = listAllowanceTerms(editedTrip, getTripRate(editedTrip, rateTables));
  return (
    <Paper radius="lg" px="md" py="sm" bg="var(--color-summary)" bd="1px solid var(--color-summary-border)">
      <Group justify="space-between">
        <Text component="output" aria-label={t('amount.label')} fz={28} fw={700} lh={1.3}>
          {formatNok(editedTrip.amountNok)}
        </Text>
        <TripStateBadge trip={storedTrip} />
      </Group>
      <Box fz="xs" c="dimmed">
        {editedTrip.type === 'private' && t('amount.private')}
        {terms.map((term) => (
          <div key={term.kind}>{describeAllowanceTerm(term, language)}</div>
        ))}
      </Box>
    </Paper>
  );
}

import { Button, Group, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { type AnsweredGroup, describeProposal, formatGroupRoute, type ReviewAnswer } from '@veilogg/domain/proposals';
import { describeFieldError } from '@veilogg/domain/validation';
import type { ReactElement, SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronDown, IoChevronUp } from 'react-icons/io5';
import { useFormat, useLanguage } from '../../../i18n/use-format';
import { useAccount } from '../../account/hooks/use-account';
import { TripTypeControl } from '../../trips/components/TripTypeControl';
import { GroupTrips } from './GroupTrips';
import classes from './ReviewGroupRow.module.css';

interface ReviewGroupRowProps {
  group: AnsweredGroup;
  canConfirm: boolean;
  onAnswer: (edits: Partial<ReviewAnswer>) => void;
  onConfirm: () => void;
}

export function ReviewGroupRow({ group, canConfirm, onAnswer, onConfirm }: ReviewGroupRowProps): ReactElement {
  const { t } = useTranslation(['review', 'trips', 'common']);
  const language = useLanguage();
  const { formatNok } = useFormat();
  const { favourites } = useAccount();
  const [isExpanded, { toggle }] = useDisclosure();
  const { answer, confirmations, issues, items, totals } = group;
  const route = formatGroupRoute(group, favourites, language);
  const passengerNames = [...new Set(confirmations.flatMap(({ trip }) => trip.passengerNames))];

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    onConfirm();
  }

  return (
    <li className={classes.group}>
      <form className={classes.summary} aria-label={route} onSubmit={handleSubmit}>
        <div className={classes.route}>
          <Text size="sm" fw={600}>
            {route}
          </Text>
          <Group gap={4} ml={-7}>
            <Button
              variant="subtle"
              size="compact-xs"
              h={24}
              aria-expanded={isExpanded}
              rightSection={isExpanded ? <IoChevronUp /> : <IoChevronDown />}
              onClick={toggle}
            >
              {t('common:tripCount', { count: items.length })}
            </Button>
            <Text size="xs" c="dimmed">
              {describeProposal(items[0].proposal, language)}
              {passengerNames.length > 0 && ` · ${t('trips:passengers.summary', { names: passengerNames.join(', ') })}`}
            </Text>
          </Group>
        </div>
        <Group className={classes.answer} gap="xs" align="flex-start">
          <TripTypeControl value={answer.type} onChange={(type) => onAnswer({ type })} />
          {answer.type === 'work' && (
            <TextInput
              flex="1 1 9rem"
              aria-label={t('trips:fields.purpose')}
              placeholder={t('trips:fields.purpose')}
              error={issues[0] && describeFieldError(issues[0], language)}
              value={answer.purpose}
              onChange={(event) => onAnswer({ purpose: event.currentTarget.value })}
            />
          )}
        </Group>
        <div className={classes.amount}>
          <Text size="sm" fw={700}>
            {formatNok(totals.totalNok)}
          </Text>
          {totals.expensesNok > 0 && (
            <Text size="xs" c="dimmed">
              {t('expenses', { amount: formatNok(totals.expensesNok) })}
            </Text>
          )}
        </div>
        <Button className={classes.confirm} type="submit" variant="light" disabled={!canConfirm}>
          {t('confirm')}
        </Button>
      </form>
      {isExpanded && (
        <div className={classes.trips}>
          <GroupTrips group={group} />
        </div>
      )}
    </li>
  );
}

import { Button, Popover, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import type { Period } from '@veilogg/domain/records';
import { describeFieldError, type ValidationIssue } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCalendarOutline } from 'react-icons/io5';
import { DateField } from '../../../components/ui/DateTimeFields';
import { useLanguage } from '../../../i18n/use-format';
import { validatePeriod } from '../validate-period';

interface DateRangeProps {
  period: Period;
  onChange: (period: Period) => void;
}

function DateRangeForm({ period, onChange }: DateRangeProps): ReactElement {
  const { t } = useTranslation('reports');
  const language = useLanguage();

  function describeIssue(issue: ValidationIssue): string {
    return issue.code === 'too_long'
      ? t('dateRange.tooLong', { dayCount: issue.max ?? 0 })
      : describeFieldError(issue, language);
  }

  const form = useForm({
    initialValues: period,
    validate: (values) =>
      Object.fromEntries(validatePeriod(values).map((issue) => [issue.field, describeIssue(issue)])),
  });
  return (
    <form noValidate onSubmit={form.onSubmit((values) => onChange(values))}>
      <Stack gap="sm">
        <DateField label={t('dateRange.from')} {...form.getInputProps('from')} />
        <DateField label={t('dateRange.to')} {...form.getInputProps('to')} />
        <Button type="submit">{t('dateRange.apply')}</Button>
      </Stack>
    </form>
  );
}

export function DateRangeButton({ period, onChange }: DateRangeProps): ReactElement {
  const { t } = useTranslation('reports');
  const [isOpen, { toggle, close }] = useDisclosure();

  function applyPeriod(newPeriod: Period): void {
    close();
    onChange(newPeriod);
  }

  return (
    <Popover
      opened={isOpen}
      onDismiss={close}
      position="bottom-end"
      width={250}
      shadow="md"
      radius="lg"
      trapFocus
      returnFocus
    >
      <Popover.Target>
        <Button variant="default" leftSection={<IoCalendarOutline size={16} aria-hidden />} onClick={toggle}>
          {t('dateRange.button')}
        </Button>
      </Popover.Target>
      <Popover.Dropdown>
        <DateRangeForm period={period} onChange={applyPeriod} />
      </Popover.Dropdown>
    </Popover>
  );
}

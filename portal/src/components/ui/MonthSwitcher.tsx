import { Button, Group, Paper, Popover, SimpleGrid, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { addMonths, capitaliseFirstLetter, formatMonth, getMonthName } from '@veilogg/domain/format';
import type { CalendarMonth } from '@veilogg/domain/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { useLanguage } from '../../i18n/use-format';
import { IconButton } from './IconButton';

interface MonthSwitcherProps {
  month: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
}

function MonthGrid({ month, onChange }: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const options = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  return (
    <>
      <Group justify="space-between" mb="xs">
        <IconButton icon={IoChevronBack} label={t('previousYear')} onClick={() => setYear(year - 1)} />
        <Text fw={700}>{year}</Text>
        <IconButton icon={IoChevronForward} label={t('nextYear')} onClick={() => setYear(year + 1)} />
      </Group>
      <SimpleGrid cols={3} spacing={4}>
        {options.map((option) => (
          <Button
            key={option}
            size="xs"
            variant={option === month ? 'filled' : 'subtle'}
            onClick={() => onChange(option)}
          >
            {capitaliseFirstLetter(getMonthName(option, language))}
          </Button>
        ))}
      </SimpleGrid>
    </>
  );
}

export function MonthSwitcher({ month, onChange }: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, { toggle, close }] = useDisclosure();

  function selectMonth(selectedMonth: CalendarMonth): void {
    close();
    onChange(selectedMonth);
  }

  return (
    <Paper withBorder display="flex">
      <IconButton icon={IoChevronBack} label={t('previousMonth')} onClick={() => onChange(addMonths(month, -1))} />
      <Popover opened={isOpen} onDismiss={close} shadow="md" radius="lg" trapFocus returnFocus>
        <Popover.Target>
          <Button variant="subtle" color="gray" c="bright" h={34} miw={140} px="xs" onClick={toggle}>
            {capitaliseFirstLetter(formatMonth(month, language))}
          </Button>
        </Popover.Target>
        <Popover.Dropdown p="xs">
          <MonthGrid month={month} onChange={selectMonth} />
        </Popover.Dropdown>
      </Popover>
      <IconButton icon={IoChevronForward} label={t('nextMonth')} onClick={() => onChange(addMonths(month, 1))} />
    </Paper>
  );
}

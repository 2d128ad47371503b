import { Text } from '@mantine/core';
import { toOsloDateTime } from '@veilogg/domain/format';
import type { Instant } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useFormat } from '../../../i18n/use-format';

export function StartTime({ startedAt }: { startedAt: Instant }): ReactElement {
  const { formatDayAndMonth } = useFormat();
  const { date, time } = toOsloDateTime(startedAt);
  return (
    <time dateTime={startedAt}>
      {formatDayAndMonth(date)}
      <Text span display="block" size="xs" c="dimmed">
        {time}
      </Text>
    </time>
  );
}

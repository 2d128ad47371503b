import { Text } from '@mantine/core';
import { toOsloDateTime } from '@veilogg/domain/format';
import type { Instant, Language } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useLanguage } from '../../../i18n/use-format';

/** A `CalendarDate` parses as midnight UTC. */
function createDateFormats(options: Intl.DateTimeFormatOptions): Record<Language, Intl.DateTimeFormat> {
  const utcOptions = { ...options, timeZone: 'UTC' };
  return { nb: new Intl.DateTimeFormat('nb-NO', utcOptions), en: new Intl.DateTimeFormat('en-GB', utcOptions) };
}

const DAY_FORMATS = createDateFormats({ day: 'numeric', month: 'short' });
const WEEKDAY_FORMATS = createDateFormats({ weekday: 'short' });

/** The abbreviated date, weekday and time for a table cell. */
export function StartTime({ startedAt }: { startedAt: Instant }): ReactElement {
  const language = useLanguage();
  const { date, time } = toOsloDateTime(startedAt);
  return (
    <time dateTime={startedAt}>
      {DAY_FORMATS[language].format(new Date(date))}
      <Text span display="block" size="xs" c="dimmed">
        <span data-optional>{` ${WEEKDAY_FORMATS[language].format(new Date(date))} `}</span>
        {time}
      </Text>
    </time>
  );
}

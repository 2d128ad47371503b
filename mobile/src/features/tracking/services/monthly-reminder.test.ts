import { getNextReminder } from './monthly-reminder';

test.each([
  ['within the month', '2026-05-20T10:00:00Z', '2026-05', '2026-06-02T07:00:00Z'],
  ['on the 1st of the next month', '2026-06-01T10:00:00Z', '2026-05', '2026-06-02T07:00:00Z'],
  ['once the reminder has passed', '2026-06-02T07:00:00Z', '2026-06', '2026-07-02T07:00:00Z'],
  ['when the 2nd is a Saturday in winter', '2026-12-15T10:00:00Z', '2026-12', '2027-01-04T08:00:00Z'],
])('returns the next reminder %s', (_name, now, month, deliverAt) => {
  expect(getNextReminder(Date.parse(now))).toEqual({ month, deliverAtMs: Date.parse(deliverAt) });
});

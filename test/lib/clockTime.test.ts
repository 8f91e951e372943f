import { format } from 'date-fns/format';

import { getClockTimeAtOffset } from '@/lib/clockTime';

test.each([
  [0, '02:41'],
  [345, '08:26'],
  [-480, '18:41'],
])('at 02:41 UTC, a clock with an offset of %i minutes shows %s', (offset, expectedTime) => {
  const time = getClockTimeAtOffset(Date.parse('2027-01-08T02:41:00Z'), offset);

  expect(format(time, 'HH:mm')).toBe(expectedTime);
});

import * as fc from 'fast-check';

import { getDayOfMonth, getIsoWeekday, getMonth, getYear } from './dayNumbers';

test('the parts of a day number agree with Date', () => {
  fc.assert(
    fc.property(fc.integer({ min: -10_000, max: 50_000 }), (dayNumber) => {
      const date = new Date(dayNumber * 86_400_000);
      expect([
        getYear(dayNumber),
        getMonth(dayNumber),
        getDayOfMonth(dayNumber),
        getIsoWeekday(dayNumber) % 7,
      ]).toEqual([
        date.getUTCFullYear(),
        date.getUTCMonth() + 1,
        date.getUTCDate(),
        date.getUTCDay(),
      ]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

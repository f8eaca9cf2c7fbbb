import { parseDateParts } from './dateCell';

test.each([
  '05/03/2026',
  '5/3/26',
  '05.03.2026',
  '05-03-2026',
  '05032026',
  '2026-03-05',
  '2026/3/5',
  '20260305',
  '5 Mar 2026',
  '05Mar2026',
  '05-MAR-26',
  '5th March 2026',
  'March 5, 2026',
  'Thu, 05 Mar 2026',
  '5 Mrt 2026',
  '5 Maart 2026',
  '2026-03-05 16:55',
  '2026-03-05T23:55:00+02:00',
  '5/3/2026 4:55:00 PM',
])('reads %s as 5 March 2026', (text) => {
  expect(parseDateParts(text, 'dayFirst')).toEqual({ year: 2026, month: 3, day: 5 });
});

test('leaves the year open when the text has none', () => {
  expect(parseDateParts('29 Feb', 'dayFirst')).toEqual({ year: null, month: 2, day: 29 });
});

test.each(['29/02/2026', '2026-13-01', '00/01/2026', '10000001', '12.50', '5 Marble 2026'])(
  'rejects %s',
  (text) => {
    expect(parseDateParts(text, 'dayFirst')).toBeNull();
  },
);

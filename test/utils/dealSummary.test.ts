import {formatUpdatedDate} from '../../src/utils/dealSummary';

test.each([
  ['2027-01-15T00:00:00', 'Updated today'],
  ['2027-01-14T23:59:59', 'Updated Jan 14'],
  ['2026-01-15T12:00:00', 'Updated Jan 15, 2026'],
])('describes %s, local time, as "%s"', (updatedAt, expectedText) => {
  expect(formatUpdatedDate(updatedAt, new Date(2027, 0, 15, 12))).toBe(
    expectedText,
  );
});

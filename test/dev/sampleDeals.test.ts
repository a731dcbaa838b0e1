import {createSampleDeals} from '../../dev/sampleDeals';
import {parseDeal} from '../../src/domain/dealSchema';
import {sortByLastUpdate} from '../../src/storage/dealRecords';

const sampleDeals = createSampleDeals(2000, new Date('2027-01-15T12:00:00Z'));

test('lists the four reference deals first', () => {
  const names = sortByLastUpdate(sampleDeals).map(deal => deal.name);

  expect(names.slice(0, 4)).toEqual([
    'Alder Flats',
    'Juniper Court',
    'Vine Street Twelve',
    'Harbor Row',
  ]);
});

test('creates only valid deals', () => {
  expect(sampleDeals.filter(deal => !parseDeal(deal).ok)).toEqual([]);
});

test.each(['id', 'name'])('gives each deal a distinct %s', key => {
  expect(new Set(sampleDeals.map(deal => deal[key])).size).toBe(2000);
});

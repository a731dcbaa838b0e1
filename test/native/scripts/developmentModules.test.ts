import path from 'node:path';
import {findDevelopmentModules} from '../../../scripts/developmentModules';
import {PROJECT_ROOT} from '../../../scripts/project';

test('finds the modules under dev/ and test/, and no others', () => {
  const sources = [
    'src/devices.ts',
    'node_modules/library/dev/index.js',
    'dev/sampleDeals.ts',
    'test/fixtures/deals.json',
  ].map(source => path.join(PROJECT_ROOT, source));

  expect(findDevelopmentModules(['__prelude__', ...sources])).toEqual([
    'dev/sampleDeals.ts',
    'test/fixtures/deals.json',
  ]);
});

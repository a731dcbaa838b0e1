import path from 'node:path';
import {PROJECT_ROOT} from './project';

/** Returns the entries of a source map's `sources` that are under dev/ or test/. */
export function findDevelopmentModules(sources: string[]): string[] {
  return sources
    .map(source =>
      path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)),
    )
    .filter(relativePath => /^(dev|test)\//.test(relativePath));
}

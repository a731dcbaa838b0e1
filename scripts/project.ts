import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

/** `relativePath` is relative to the project root, as is every path in this module. */
export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

/** Lists the files under `directory`, at any depth, whose path ends with `suffix`. */
export function findProjectFiles(directory: string, suffix: string): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(entry => entry.endsWith(suffix))
    .map(entry => path.join(directory, entry))
    .sort();
}

/** Runs the React Native CLI with `--name value` for each option. Throws with its output on failure. */
export function runReactNativeCommand(
  command: string,
  options: Record<string, string>,
): void {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  execFileSync('npx', ['react-native', command, ...optionArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
}

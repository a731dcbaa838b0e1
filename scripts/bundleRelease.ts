import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {findDevelopmentModules} from './developmentModules';
import {PROJECT_ROOT, runReactNativeCommand} from './project';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/release');
const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function bundlePlatform(platform: 'ios' | 'android'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  // Gradle and Xcode also skip minification when Hermes compiles the bundle.
  runReactNativeCommand('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(OUTPUT_DIRECTORY, `${platform}-assets`),
  });

  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const developmentModules = findDevelopmentModules(sources);
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules: ${developmentModules.join(', ')}`,
    );
  }

  execFileSync(
    HERMESC_PATH,
    // With -output-source-map, debug information stays out of the bytecode, as in a store build.
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
  const megabyteCount = statSync(bytecodePath).size / 1e6;
  console.log(
    `${platform}: ${megabyteCount.toFixed(2)} MB of bytecode from ${sources.length} modules`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
bundlePlatform('ios');
bundlePlatform('android');

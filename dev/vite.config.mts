import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

// The `.web.*` files that these select belong to libraries; the app has none.
const extensions = ['.tsx', '.ts', '.mjs', '.js']
  .map(extension => `.web${extension}`)
  .concat('.tsx', '.ts', '.mjs', '.js', '.jsx', '.json');
// react-native-toast-message publishes JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;
const workletPackagePattern =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller)\//;
const workletSourcePattern =
  /['"]worklet['"]|react-native-reanimated|useAnimated|useDerivedValue/;

function needsWorkletTransform(filename: string, code: string): boolean {
  return (
    /\.[jt]sx?$/.test(filename) &&
    (workletPackagePattern.test(filename) ||
      !filename.includes('node_modules')) &&
    workletSourcePattern.test(code)
  );
}

/** Runs the Babel plugin from which Reanimated's hooks learn their dependencies. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      const [filename] = id.split('?');
      if (!needsWorkletTransform(filename, code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['jsx', 'typescript'],
        },
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return result?.code ? {code: result.code, map: result.map} : null;
    },
  };
}

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin()],
  oxc: {jsx: {runtime: 'automatic'}},
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      moduleTypes,
      checks: {moduleLevelDirective: false, bundlerTimings: false},
    },
  },
  server: {host: '127.0.0.1'},
  preview: {host: '127.0.0.1'},
}));

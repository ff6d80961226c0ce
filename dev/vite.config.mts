import { realpathSync } from 'node:fs';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Rolldown } from 'vite';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '..');

/** Libraries ship their browser implementation in `.web.*` files. */
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx']
  .map(extension => `.web${extension}`)
  .concat('.tsx', '.ts', '.mjs', '.js', '.jsx', '.json');

/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Matches the `'worklet'` directive and the calls whose callbacks become worklets without it. */
const WORKLET_PATTERN =
  /['"]worklet['"]|\b(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|use\w+Gesture|with(Timing|Spring|Decay|Repeat)|runOnUI\w*|scheduleOnUI)\s*[(<]|\bGesture\.[A-Z]/;

/** Prebundled dependencies are already transformed, and these two packages run in a browser as published. */
const WORKLET_EXCLUSIONS = [
  /\/\.cache\/vite\//,
  /\/node_modules\/react-native-(reanimated|worklets)\//,
];

/** Reanimated reads a worklet's dependencies from the closure that this Babel plugin records. */
function createWorkletsPlugin(): Rolldown.Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.[jt]sx?$/, exclude: WORKLET_EXCLUSIONS },
        code: WORKLET_PATTERN,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: id.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const globals = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };

  return {
    root: import.meta.dirname,
    cacheDir: path.join(REPOSITORY_ROOT, '.cache/vite'),
    clearScreen: false,
    plugins: [react(), createWorkletsPlugin()],
    define: globals,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        transform: { define: globals, jsx: { runtime: 'automatic' } },
        plugins: [createWorkletsPlugin()],
      },
    },
    server: {
      host: '127.0.0.1',
      fs: {
        // node_modules can be a symlink, as in a git worktree.
        allow: [
          REPOSITORY_ROOT,
          realpathSync(path.join(REPOSITORY_ROOT, 'node_modules')),
        ],
      },
    },
    preview: { host: '127.0.0.1' },
    build: {
      outDir: path.join(REPOSITORY_ROOT, '.cache/preview'),
      emptyOutDir: true,
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: { bundlerTimings: false },
      },
    },
  };
});

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const WORKLET_USERS =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|actions-sheet|keyboard-controller)\/.*\.js$/;
const HOLDS_WORKLETS =
  /['"]worklet['"]|useAnimated|useDerivedValue|runOnUI|Gesture/;

/** Reanimated learns what an animation depends on from its Babel plugin. */
function worklets() {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: WORKLET_USERS, code: HOLDS_WORKLETS },
      async handler(source, filename) {
        const { code } = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
            ],
          ],
        });
        return { code, map: null };
      },
    },
  };
}

/** Lists the code that loads on first use, for `main.ts` to cache when idle. */
function laterCode() {
  return {
    name: 'later-code',
    transformIndexHtml: (_, { bundle }) =>
      Object.values(bundle ?? {})
        .filter(chunk => chunk.isDynamicEntry)
        .map(({ fileName }) => ({
          tag: 'link',
          attrs: { href: `/${fileName}`, 'data-later': true },
        })),
  };
}

const checks = { bundlerTimings: false };
const extensions = ['.tsx', '.ts', '.mjs', '.js'];

export default defineConfig({
  root: 'web',
  plugins: [worklets(), react(), laterCode()],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [
      ...extensions.map(ending => `.web${ending}`),
      ...extensions,
      '.json',
    ],
  },
  worker: { format: 'es', rolldownOptions: { checks } },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 3000,
    // Some React Native libraries publish JSX in .js files.
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks,
    },
  },
});

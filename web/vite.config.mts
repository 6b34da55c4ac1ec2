import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import tailwind from 'tailwindcss';
import {defineConfig} from 'vite';
import type {Plugin} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const fromRoot = (path: string) =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

const WORKLET_LIBRARIES =
  /node_modules\/(react-native-(gesture-handler|reanimated|worklets|draggable-flatlist)|@gorhom\/bottom-sheet)\/.*\.[jt]sx?$/;
const USES_WORKLETS =
  /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\.|runOnUI|scheduleOnUI|with(Timing|Spring|Decay)/;

/** Babel is slow, so it sees only the files that can hold a worklet. */
const worklets = (id: RegExp[]): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id, code: USES_WORKLETS},
    handler: async (code, filename) => {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['jsx', 'typescript'],
        },
        plugins: [
          // A browser has no UI thread to send a copy of each worklet to.
          [
            'react-native-worklets/plugin',
            {omitNativeOnlyData: true, disableSourceMaps: true},
          ],
        ],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
});

export default defineConfig({
  root: fromRoot('web'),
  base: './',
  cacheDir: fromRoot('node_modules/.vite'),
  plugins: [
    worklets([WORKLET_LIBRARIES, /^(?!.*node_modules).*\/src\/.*\.tsx?$/]),
    rnw({jsxRuntime: 'automatic', jsxImportSource: 'nativewind'}),
    // rnw defines `global` as `window`, which the database's worker lacks.
    {name: 'global', config: () => ({define: {global: 'globalThis'}})},
  ],
  css: {postcss: {plugins: [tailwind(fromRoot('tailwind.config.js'))]}},
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {plugins: [worklets([WORKLET_LIBRARIES])]},
  },
  worker: {format: 'es'},
  server: {host: '127.0.0.1'},
  preview: {host: '127.0.0.1'},
  build: {
    outDir: fromRoot('dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: {checks: {bundlerTimings: false}},
  },
});

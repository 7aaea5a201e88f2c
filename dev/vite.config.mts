import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const extensions = ['.web', ''].flatMap(kind =>
  ['.tsx', '.ts', '.mjs', '.js'].map(end => kind + end),
);
const moduleTypes = { '.js': 'jsx' } as const;

const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /(mobile\/src|react-native-(reanimated|worklets|gesture-handler|sortables))\/.*\.[jt]sx?$/,
      code: /worklet|reanimated/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({ command }) => ({
  root: `${import.meta.dirname}/simulator`,
  base: '/simulator/',
  appType: 'mpa',
  logLevel: 'warn',
  plugins: [worklets],
  define: { __DEV__: String(command === 'serve'), global: 'globalThis' },
  // The renderer is the only mapping. Every stand-in is handed in by simulator/phone/main.tsx.
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    holdUntilCrawlEnd: false,
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [worklets] },
  },
  build: {
    outDir: '../dist/simulator',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index', 'phone'].map(page => `${import.meta.dirname}/simulator/${page}.html`),
      moduleTypes,
      // "use client" means nothing outside server rendering.
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
}));

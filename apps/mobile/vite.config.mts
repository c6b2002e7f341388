import { createRequire } from 'node:module';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const require = createRequire(import.meta.url);
// A development build reports React's warnings, but runs several times slower.
const isDevelopment = process.env.NODE_ENV === 'development';

// `.web.js` selects the libraries' own browser builds. The app has no such files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /(mobile\/src|@gorhom|react-native-(reanimated|worklets|gesture-handler|draggable-flatlist)).*\.(js|tsx?)$/,
      code: /worklet|reanimated|useAnimated|useDerivedValue|Gesture\./i,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: {
          plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
        },
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, disableSourceMaps: true },
          ],
        ],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export default defineConfig({
  root: path.join(import.meta.dirname, 'dev/preview'),
  plugins: [workletsPlugin],
  define: { __DEV__: isDevelopment, global: 'globalThis' },
  resolve: {
    alias: {
      'react-native': path.dirname(
        require.resolve('react-native-web/package.json'),
      ),
    },
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      plugins: [workletsPlugin],
      resolve: { extensions },
    },
  },
  build: {
    minify: !isDevelopment,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes, logLevel: 'silent' },
  },
  server: {
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
        rewrite: requestPath => requestPath.replace(/^\/api/, ''),
        ws: true,
      },
    },
  },
});

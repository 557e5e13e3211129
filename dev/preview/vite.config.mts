import {readFileSync} from 'node:fs';
import path from 'node:path';
import {
  defineConfig,
  type PluginOption,
  type Plugin,
  type ProxyOptions,
} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const projectDirectory = path.resolve(import.meta.dirname, '../..');
const WORKLET_LIBRARIES = 'react-native-(keyboard-controller|zoom-toolkit)';
const WORKLET_MARKERS = /worklet|react-native-(reanimated|gesture-handler)/;

// Babel is the slow step of the build, so it skips files without worklets.
const canHoldWorklets = (filePath: string) =>
  filePath.includes('node_modules')
    ? new RegExp(WORKLET_LIBRARIES).test(filePath)
    : filePath.startsWith(path.join(projectDirectory, 'src')) &&
      WORKLET_MARKERS.test(readFileSync(filePath, 'utf8'));

// The dev server's pre-bundled libraries are already ES modules without JSX, and
// converting them again delays the first page load.
const CONVERSION_PLUGINS = ['treat-js-files-as-jsx', 'vite-plugin-commonjs'];
const limitToBuild = (plugin: PluginOption): PluginOption =>
  plugin && 'name' in plugin && CONVERSION_PLUGINS.includes(plugin.name)
    ? {...plugin, apply: 'build'}
    : plugin;

const proxy: Record<string, ProxyOptions> = {
  '/api/': {
    target: `http://127.0.0.1:${process.env.PORT ?? 8080}`,
    ws: true,
    rewrite: requestPath => requestPath.replace('/api', ''),
    // A browser cannot set a WebSocket's headers, so the preview puts its
    // token in the query. The server receives the header that a phone sends.
    configure: server =>
      server.on('proxyReqWs', (proxyRequest, request) => {
        const query = new URLSearchParams(request.url?.split('?')[1]);
        proxyRequest.setHeader('Authorization', `Bearer ${query.get('token')}`);
      }),
  },
};

// In a build, `require('icon.png')` yields a module where Metro yields the image.
const unwrapRequiredImages: Plugin = {
  name: 'unwrap-required-images',
  apply: 'build',
  enforce: 'pre',
  transform: (code, id) =>
    id.includes('rn-emoji-keyboard')
      ? {
          code: code.replace(/require\('[^']+\.png'\)/g, '$&.default'),
          map: null,
        }
      : null,
};

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [
    unwrapRequiredImages,
    rnw({
      // The default skips the dev server's pre-bundled copies in .vite/deps.
      exclude: new RegExp(
        `/node_modules/(?!@?react-native|.vite/deps/${WORKLET_LIBRARIES})`,
      ),
      babel: filePath => ({
        plugins: canHoldWorklets(filePath)
          ? ['react-native-worklets/plugin']
          : [],
      }),
    }).map(limitToBuild),
  ],
  optimizeDeps: {
    extensions: ['.png', '.ttf'],
    rolldownOptions: {moduleTypes: {'.png': 'dataurl', '.ttf': 'dataurl'}},
  },
  server: {
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    warmup: {clientFiles: ['./renderApp.tsx']},
    proxy,
  },
  preview: {proxy},
  build: {
    outDir: path.join(projectDirectory, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
});

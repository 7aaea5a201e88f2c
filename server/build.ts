import { buildSync } from 'esbuild';
import { dependencies } from './package.json';

// Our own source, the protocol included, goes into two files. Libraries stay in node_modules.
buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies).filter(name => !name.startsWith('@earshot/')),
  logLevel: 'warning',
});

// Runs analyze.ts as one bundle, which starts in a third of the time that tsx needs for its modules.
import { build } from 'esbuild';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';

const { outputFiles } = await build({
  entryPoints: [fileURLToPath(new URL('analyze.ts', import.meta.url))],
  bundle: true,
  platform: 'node',
  external: ['sql.js'],
  define: { 'process.env.NODE_ENV': '"production"' },
  write: false,
});
compileFunction(outputFiles[0].text, ['require'])(createRequire(import.meta.url));

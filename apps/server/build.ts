import { build } from 'esbuild';
import { readdir, rm } from 'node:fs/promises';
import manifest from './package.json' with { type: 'json' };

const commands = (await readdir('src/commands')).map((file) => `src/commands/${file}`);

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', ...commands],
  // Flat, so that src/paths.ts resolves the same from dist/ as from src/.
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@lukoshko/')),
});

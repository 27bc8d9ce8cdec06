// Builds dist/: the command line, its data files, and the browser app.
//   build.ts [cli] [web]
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { withLock } from '@chartwren/scribe/models/lock';
import { build } from 'esbuild';
import { globSync } from 'tinyglobby';

const WEB_SOURCES = ['app/**', 'core/**', 'package-lock.json'];
const NOT_SOURCES = [
  '**/node_modules',
  '**/*.{test.ts,test.tsx,tsbuildinfo}',
  'app/{test,dist,android,ios}',
];
const WEB_STAMP = 'dist/web.sha256';

async function buildCommandLine(): Promise<void> {
  const copies = { data: 'scribe/data', migrations: 'server/migrations' };
  for (const folder of ['bin', ...Object.keys(copies)]) {
    await rm(`dist/${folder}`, { recursive: true, force: true });
  }
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as {
    dependencies: Record<string, string>;
  };
  await build({
    entryPoints: {
      chartwren: 'server/src/cli/main.ts',
      modelProcess: 'server/src/work/modelProcess.ts',
      sessionThread: 'scribe/src/sessionThread.ts',
      writerThread: 'scribe/src/writerThread.ts',
    },
    outdir: 'dist/bin',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
  for (const [to, from] of Object.entries(copies)) {
    await cp(from, `dist/${to}`, { recursive: true });
  }
}

function webFingerprint(): string {
  const hash = createHash('sha256');
  for (const file of globSync(WEB_SOURCES, { ignore: NOT_SOURCES }).sort()) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildWebApp(): Promise<void> {
  const fingerprint = webFingerprint();
  const built = existsSync('dist/web') && existsSync(WEB_STAMP);
  if (built && readFileSync(WEB_STAMP, 'utf8') === fingerprint) return;
  console.error('Building the browser app…');
  execSync('npx expo export --platform web', {
    cwd: 'app',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  // Moved in whole, so that a running server never serves half of a build.
  await rm('dist/web', { recursive: true, force: true });
  await rename('app/dist', 'dist/web');
  await writeFile(WEB_STAMP, fingerprint);
}

const asked = process.argv.slice(2);
const parts = { cli: buildCommandLine, web: buildWebApp };
await mkdir('dist', { recursive: true });
for (const [name, part] of Object.entries(parts)) {
  if (!asked.length || asked.includes(name)) {
    await withLock(`dist/${name}`, part);
  }
}

import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {build, preview} from 'vite';

const configFile = fileURLToPath(
  new URL('../web/vite.config.mjs', import.meta.url),
);

/** Makes a production build and serves it on a free loopback port. */
export async function serveBuild(overrides = {}) {
  const outDir = mkdtempSync(join(tmpdir(), 'screenshot-notes-'));
  const config = {
    configFile,
    logLevel: 'error',
    ...overrides,
    build: {...overrides.build, outDir},
  };
  await build(config);
  const server = await preview({...config, preview: {port: 0}});
  return {
    url: server.resolvedUrls.local[0],
    async close() {
      await server.close();
      rmSync(outDir, {recursive: true});
    },
  };
}

// Runs every check, and ends with one line that counts them all.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {ensureChromium} from './chromium.mjs';
import {serveBuild} from './site.mjs';

const reports = mkdtempSync(join(tmpdir(), 'reports-'));
// Building for the browser changes NODE_ENV, which the other tools must not see.
const environment = {...process.env};
const totals = {passed: 0, failed: 0, skipped: 0};

async function succeeds(command, extraEnvironment) {
  const env = {...environment, ...extraEnvironment};
  const [code] = await once(
    spawn(command, {shell: true, stdio: 'inherit', env}),
    'exit',
  );
  return code === 0;
}

async function lint() {
  const isClean = await succeeds('npm run --silent lint');
  return {isClean, passed: isClean ? 1 : 0};
}

async function jest() {
  const report = join(reports, 'jest.json');
  const isClean = await succeeds(
    `npx jest --maxWorkers=100% --json --outputFile="${report}"`,
  );
  const {
    numPassedTests: passed,
    numFailedTests: failed,
    numPendingTests: skipped,
  } = JSON.parse(readFileSync(report));
  return {isClean, passed, failed, skipped};
}

async function browser() {
  ensureChromium();
  const report = join(reports, 'browser.tap');
  const site = await serveBuild();
  const command = [
    'node --test',
    '--test-concurrency=2',
    '--test-reporter=spec --test-reporter-destination=stdout',
    `--test-reporter=tap --test-reporter-destination="${report}"`,
    ...readdirSync('e2e')
      .filter(name => name.endsWith('.test.mjs'))
      .map(name => `e2e/${name}`),
  ];
  const isClean = await succeeds(command.join(' '), {APP_URL: site.url});
  await site.close();
  const count = name =>
    Number(
      readFileSync(report, 'utf8').match(
        new RegExp(`^# ${name} (\\d+)`, 'm'),
      )[1],
    );
  return {
    isClean,
    passed: count('pass'),
    failed: count('fail') + count('cancelled'),
    skipped: count('skipped'),
  };
}

for (const stage of [lint, jest, browser]) {
  const {
    isClean,
    passed = 0,
    failed = 0,
    skipped = 0,
  } = await stage().catch(error => {
    console.error(error.message);
    return {isClean: false};
  });
  totals.passed += passed;
  // A stage can fail with no failed test, as when a file does not load.
  totals.failed += isClean ? failed : Math.max(failed, 1);
  totals.skipped += skipped;
}

rmSync(reports, {recursive: true});
const {passed, failed, skipped} = totals;
if (skipped > 0) {
  console.log(`Skipped ${skipped} that need the outside sample images.`);
}
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;

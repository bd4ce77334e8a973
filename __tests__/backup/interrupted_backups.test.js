// Fails, kills and cancels a backup at each of its steps.
import fs from 'node:fs';
import {device} from '../support/phone';
import Backups from '../../src/api/backup/Backups';
import {archivePath, relaunch} from '../storage/support';
import {attempt} from '../support/interruptions';
import {
  backUp,
  cancelledAt,
  everything,
  furnish,
  install,
  SETTINGS,
  strays,
  userFiles,
  watcher,
} from './support';

async function launchAgain() {
  await relaunch();
  await Backups.sweep();
}

describe.each(['ios', 'android'])('on %s', os => {
  describe('a backup', () => {
    const run = overrides => Backups.backUp(SETTINGS, watcher(overrides));
    let before, steps, savedAt;
    async function start() {
      await install(os);
      await furnish();
      before = everything();
    }
    function expectEnd(isSaved) {
      expect([everything(), strays()]).toEqual([before, []]);
      expect(userFiles()).toHaveLength(isSaved ? 1 : 0);
    }

    beforeEach(async () => {
      await start();
      ({steps} = await attempt(run));
      savedAt = steps.indexOf('save document');
      await start();
    });

    test('that fails at any step saves all or nothing, and says which', async () => {
      for (const at of steps.keys()) {
        await start();
        const {problem} = await attempt(run, index => index === at);
        // Only clearing up may fail unnoticed.
        expect(problem === null).toBe(steps[at] === 'remove file');
        if (problem) {
          expect(problem.message).toMatch(/I\/O error/);
        } else {
          await launchAgain();
        }
        expectEnd(!problem);
      }
    });

    test('that is killed at any step leaves nothing after a launch', async () => {
      for (const at of steps.keys()) {
        await start();
        await attempt(run, index => index >= at);
        await launchAgain();
        expectEnd(at > savedAt);
      }
    });

    test('that is cancelled before the dialog saves nothing', async () => {
      for (let at = 0; at < savedAt; at++) {
        await start();
        const {problem, steps: taken} = await cancelledAt(at, run);
        expect(problem.kind).toBe('cancelled');
        expect(taken.slice(at + 1)).not.toContain('zip file');
        expectEnd(false);
      }
    });

    test('that would not fit writes nothing, and says how much to free', async () => {
      device.freeBytes = 63e6;
      const {problem, steps: taken} = await attempt(run);
      expect(problem.message).toMatch(/^Not enough space. Free 1 MB/);
      expect(taken).not.toContain('append to file');
      expectEnd(false);
    });

    test.each(['append to file', 'zip file'])(
      'says so when the disk fills at "%s"',
      async place => {
        device.beforeStep = step => step === place && (device.freeBytes = 10);
        await expect(run()).rejects.toThrow(/^Not enough space/);
        expectEnd(false);
      },
    );
  });
});

test('a zip in which iOS has left a file short is not saved', async () => {
  await install();
  const {chart} = await furnish();
  device.beforeStep = step =>
    step === 'zip file' &&
    fs.truncateSync(archivePath(chart.image.filePath), 9);
  await expect(backUp()).rejects.toThrow(/Part of the zip was not written/);
  expect([userFiles(), strays()]).toEqual([[], []]);
});

test('the sweep at launch waits for a backup that has begun', async () => {
  await install();
  await furnish();
  device.beforeStep = async step => {
    if (step === 'zip file') {
      Backups.sweep();
      await new Promise(resolve => setTimeout(resolve));
    }
  };
  expect(await Backups.backUp(SETTINGS, watcher())).toMatchObject({
    itemCount: 3,
  });
});

// Fails, kills and cancels a backup and a restore at each of their steps.
import fs from 'node:fs';
import {device, query} from '../support/phone';
import Backups from '../../src/api/backup/Backups';
import {addImage, addPath, archivePath, relaunch} from '../storage/support';
import {attempt} from '../support/interruptions';
import {
  backUp,
  everything,
  furnish,
  install,
  offerFile,
  restore,
  SETTINGS,
  strays,
  userFiles,
  watcher,
} from './support';

async function launchAgain() {
  await relaunch();
  await Backups.sweep();
}

/** Runs `job(watcher)`, and taps Cancel during step number `at`. */
function cancelledAt(at, job) {
  const controller = new AbortController();
  return attempt(
    () => job({signal: controller.signal}),
    index => index === at && controller.abort(),
  );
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
        if (at <= savedAt) {
          expect(problem.message).toMatch(/I\/O error/);
        } else {
          expect(problem).toBeNull();
          await launchAgain();
        }
        expectEnd(at > savedAt);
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

  describe('a restore', () => {
    let zip, before, steps, commitAt;
    const run = overrides => restore(zip, overrides);
    async function start() {
      await install(os);
      await addImage(...(await addPath('research')));
      before = everything();
    }
    function expectEnd(isAdded) {
      const {categories, items, files} = everything();
      if (isAdded) {
        expect([categories, items, files].map(list => list.length)).toEqual([
          2, 4, 6,
        ]);
      } else {
        expect(everything()).toEqual(before);
      }
      expect(strays()).toEqual([]);
    }

    beforeEach(async () => {
      await install();
      await furnish();
      zip = await backUp();
      await start();
      ({steps} = await attempt(run));
      commitAt = steps.indexOf('COMMIT');
      await start();
    });

    test('that fails at any step is all or nothing, and says which', async () => {
      for (const at of steps.keys()) {
        await start();
        const {problem} = await attempt(run, index => index === at);
        if (at <= commitAt) {
          expect(problem.message).toMatch(/I\/O error/);
          expectEnd(false);
          await run();
        } else {
          expect(problem).toBeNull();
          await launchAgain();
        }
        expectEnd(true);
      }
    });

    test('that is killed at any step is all or nothing after a launch', async () => {
      for (const at of steps.keys()) {
        await start();
        await attempt(run, index => index >= at);
        await launchAgain();
        expectEnd(at > commitAt);
      }
    });

    test('that is cancelled before its commit adds nothing', async () => {
      for (let at = 0; at < commitAt; at++) {
        await start();
        expect((await cancelledAt(at, run)).problem.kind).toBe('cancelled');
        expectEnd(false);
      }
    });

    test('that would not fit is refused before the question', async () => {
      const confirm = jest.fn();
      device.freeBytes = 64e6 + 2 * zip.length;
      await expect(run({confirm})).rejects.toThrow(/^Not enough space. Free/);
      expect(confirm).not.toHaveBeenCalled();
      expectEnd(false);
    });

    test.each([
      ['an image', () => (device.freeBytes = 1500)],
      [
        'the rows',
        () => {
          device.beforeStep = step => {
            if (step === 'COMMIT') {
              query('ROLLBACK');
              throw new Error('database or disk is full');
            }
          };
        },
      ],
    ])('says so when the disk fills at %s', async (_, fill) => {
      const confirm = () => fill() ?? true;
      await expect(run({confirm})).rejects.toThrow(/^Not enough space/);
      expectEnd(false);
    });
  });
});

test('Cancel does not wait for a slow copy from a cloud drive', async () => {
  await install('android');
  offerFile(await backUp());
  const controller = new AbortController();
  device.beforeStep = step =>
    step === 'copy file' && new Promise(() => controller.abort());
  const file = await Backups.pickFile();
  await expect(
    Backups.restore(file, watcher({signal: controller.signal})),
  ).rejects.toMatchObject({kind: 'cancelled'});
  expect(strays()).toEqual([]);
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

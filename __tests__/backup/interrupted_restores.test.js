// Fails, kills and cancels each kind of restore at each of its steps.
import fs from 'node:fs';
import {getSnapshot} from 'mobx-state-tree';
import {device, quit} from '../support/phone';
import {launch} from '../support/stores';
import Repository from '../../src/api/archive/Repository';
import Backups from '../../src/api/backup/Backups';
import Backup from '../../src/stores/Backup';
import Launch from '../../src/stores/Launch';
import Settings from '../../src/stores/Settings';
import {addParts, archivePath, imageOf, storedFiles} from '../storage/support';
import {attempt} from '../support/interruptions';
import {
  backUp,
  backupAfter,
  cancelledAt,
  furnish,
  HARMS,
  holdings,
  install,
  keepPhone,
  offerFile,
  restore,
  strays,
  watcher,
  zeroOnePage,
} from './support';

// Stopping at one of these leaves the disk as stopping at the next step does.
const TRACELESS = /^\s*(SELECT|PRAGMA|CREATE|read|list)/;

/** Each prepares the phone from a furnished archive, and gives the zip to restore. */
const KINDS = {
  async 'adds, copies and repairs'({ai, chart, photo}) {
    const zip = await backupAfter(async () => {
      await Repository.saveItem({id: chart.id, image: imageOf(7)});
      await Repository.saveItem({id: photo.id, note: 'New'});
      await addParts(
        (await Repository.createCategory({name: 'ML', parentId: ai})).id,
        2,
      );
    });
    HARMS['zeroed inside'](archivePath(photo.image.filePath));
    return zip;
  },

  async 'sets the archive aside and brings settings'() {
    const zip = await backUp();
    await zeroOnePage();
    return zip;
  },
};

/** What the user finds at the next launch. */
async function stateAfterLaunch() {
  quit();
  device.freeBytes = Infinity;
  await launch();
  await Promise.all([Repository.sweep(), Backups.sweep()]);
  return {
    isOpen: Launch.is_open,
    categories: await Repository.listCategories(),
    // A copy's id is new each time.
    items: (await holdings()).map(item => ({...item, id: null})),
    fileCount: storedFiles().length,
    settings: getSnapshot(Settings),
    folders: fs.readdirSync(device.documents),
    strays: strays(),
  };
}

describe.each([
  ['ios', 'adds, copies and repairs'],
  ['android', 'sets the archive aside and brings settings'],
])('on %s, a restore that %s', (os, kind) => {
  let zip, goBack, before, after, steps;

  async function run(overrides) {
    offerFile(zip);
    const job = {watch: work => work(watcher(overrides))};
    return Backup.restore(job, await Backup.pickFile());
  }

  /** Runs `interrupt(at)` for each step, and gives whether all was restored. */
  async function interruptEachStep(interrupt, skipped = TRACELESS) {
    const outcomes = [];
    for (const at of [...steps.keys()].filter(
      index => !skipped?.test(steps[index]),
    )) {
      await goBack();
      const {problem} = await interrupt(at);
      const state = await stateAfterLaunch();
      const isRestored = JSON.stringify(state) === JSON.stringify(after);
      expect(state).toEqual(isRestored ? after : before);
      outcomes.push({problem, isRestored, step: steps[at]});
    }
    expect(new Set(outcomes.map(each => each.isRestored)).size).toBe(2);
    return outcomes;
  }

  function expectTrueReports(outcomes, message) {
    for (const {problem, isRestored} of outcomes) {
      expect(problem?.message ?? 'Restored').toMatch(
        isRestored ? 'Restored' : message,
      );
    }
  }

  beforeEach(async () => {
    await install(os);
    zip = await KINDS[kind](await furnish());
    goBack = await keepPhone();
    before = await stateAfterLaunch();
    await goBack();
    ({steps} = await attempt(run));
    after = await stateAfterLaunch();
    expect(after.strays).toEqual([]);
  });

  test('and fails at any step is all or nothing, and says which', async () => {
    const fail = at => attempt(run, index => index === at);
    expectTrueReports(await interruptEachStep(fail, null), /I\/O error/);
  });

  test('and is killed at any step is all or nothing', async () => {
    const outcomes = await interruptEachStep(at =>
      attempt(run, index => index >= at),
    );
    const restored = outcomes.map(each => each.isRestored);
    expect(restored).toEqual([...restored].sort());
  });

  test('and is cancelled at any step is all or nothing, and says which', async () => {
    const outcomes = await interruptEachStep(at => cancelledAt(at, run));
    expectTrueReports(outcomes, 'Cancelled');
    expect(outcomes.find(each => each.isRestored).step).toBe('COMMIT');
  });

  test('and fills the disk at any step is all or nothing, and says which', async () => {
    const fill = at =>
      attempt(run, index => {
        device.freeBytes = index >= at ? 0 : Infinity;
      });
    expectTrueReports(await interruptEachStep(fill), /^Not enough space/);
  });

  test('and would not fit is refused before the question', async () => {
    await goBack();
    const confirm = jest.fn();
    device.freeBytes = 64e6 + 2 * zip.length;
    await expect(run({confirm})).rejects.toThrow(/^Not enough space. Free/);
    expect(confirm).not.toHaveBeenCalled();
  });
});

test.each(['open source', 'copy file'])(
  'a cancelled copy that hangs at "%s" holds nothing up, and spoils no later restore',
  async place => {
    await furnish();
    const zip = await backUp();
    await install('android');
    const controller = new AbortController();
    let goOn;
    device.beforeStep = step =>
      step === place &&
      new Promise(resolve => {
        goOn = resolve;
        controller.abort();
      });
    await expect(
      restore('Another file', {signal: controller.signal}),
    ).rejects.toMatchObject({kind: 'cancelled'});
    expect(strays()).toEqual([]);

    const copies = [];
    device.beforeStep = step => {
      if (step === 'copy file') {
        copies.push(step);
      } else if (step === 'list zip') {
        goOn();
      }
    };
    expect(await restore(zip)).toMatchObject({absent: {length: 3}, lost: []});
    expect([copies.length, strays()]).toEqual([1, []]);
  },
);

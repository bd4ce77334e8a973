// Import this before the stores. Each test then starts with a launched app on
// an empty archive.
import './phone';
import {applySnapshot} from 'mobx-state-tree';
import Repository from '../../src/api/archive/Repository';
import Archive from '../../src/stores/Archive';
import Launch from '../../src/stores/Launch';

export async function launch() {
  applySnapshot(Archive, {});
  applySnapshot(Launch, {});
  await Launch.open();
}

export const shownTitles = () => Archive.rows.map(({title}) => title);

/** Holds back the answer to Repository's next `method` call, until it is released. */
export function holdNext(method) {
  const real = Repository[method];
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  jest.spyOn(Repository, method).mockImplementationOnce(async (...args) => {
    const answer = await real(...args);
    await released;
    return answer;
  });
  return release;
}

beforeEach(launch);

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

import fs from 'node:fs';
import {renderHook, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {query} from '../support/phone';
import Repository from '../../src/api/archive/Repository';
import useUpkeep from '../../src/screens/launch/use_upkeep';
import {addLink, addPath, archivePath, storedFiles} from './support';

const wiped = () =>
  waitFor(
    () =>
      expect(query('SELECT needsWipe FROM Upkeep')).toEqual([{needsWipe: 0}]),
    {timeout: 30000},
  );

beforeEach(async () => {
  await Repository.open();
  await Repository.wipeErasedText();
  await Repository.deleteItem((await addLink(...(await addPath('A')))).id);
  fs.writeFileSync(archivePath('images/stray.webp'), 'x');
  jest
    .spyOn(AppState, 'addEventListener')
    .mockClear()
    .mockReturnValue({remove() {}});
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  renderHook(useUpkeep);
  expect(query('SELECT needsWipe FROM Upkeep')).toEqual([{needsWipe: 1}]);
});

test('erased text is wiped as the app leaves the screen', async () => {
  jest.useRealTimers();
  const [[, onChange]] = AppState.addEventListener.mock.calls;
  onChange('background');
  await wiped();
});

test('shortly after a launch stray files go, and no wipe holds up the list', async () => {
  const wipe = jest.spyOn(Repository, 'wipeErasedText');
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  await waitFor(() => expect(storedFiles()).toEqual([]));
  expect(wipe).not.toHaveBeenCalled();
});

import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {query} from '../support/phone';
import '../support/stores';
import Repository from '../../src/api/archive/Repository';
import Opening from '../../src/screens/launch/Opening';
import useUpkeep from '../../src/screens/launch/use_upkeep';
import Launch from '../../src/stores/Launch';
import {Problem} from '../../src/utils/problem';
import {addLink, addPath} from '../storage/support';

test('a long migration shows its progress, then why it failed, and can be tried again', async () => {
  let fail;
  jest.spyOn(Repository, 'open').mockImplementationOnce(({onProgress}) => {
    onProgress(0.4);
    return new Promise((_, reject) => (fail = reject));
  });
  render(<Opening />);
  await act(async () => {
    Launch.open();
  });
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 40});

  await act(async () => fail(new Problem('no-space', 'Not enough space')));
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.getByText('Not enough space')).toBeTruthy();
  fireEvent.press(screen.getByText('Try again'));
  await waitFor(() => expect(Launch.problem).toBeNull());
  expect(Repository.open).toHaveBeenCalledTimes(2);
  await act(() => Repository.usage());
});

describe('after text was erased, the database is rebuilt', () => {
  const isDue = async () => {
    // Long enough for turns that follow one another.
    for (let turn = 0; turn < 5; turn++) {
      await Repository.usage();
    }
    return query('SELECT * FROM Upkeep')[0].needsRebuild === 1;
  };

  beforeEach(async () => {
    const {id} = await addLink(...(await addPath('Inbox')));
    await Repository.deleteItem(id);
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
    jest
      .spyOn(AppState, 'addEventListener')
      .mockClear()
      .mockReturnValue({remove() {}});
    renderHook(useUpkeep);
  });

  test('as the app leaves the screen', async () => {
    const [[, onChange]] = AppState.addEventListener.mock.calls;
    onChange('inactive');
    expect(await isDue()).toBe(true);
    onChange('background');
    expect(await isDue()).toBe(false);
  });

  test('shortly after the next launch', async () => {
    expect(await isDue()).toBe(true);
    jest.runOnlyPendingTimers();
    expect(await isDue()).toBe(false);
  });
});

import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import '../support/stores';
import Repository from '../../src/api/archive/Repository';
import Opening from '../../src/screens/launch/Opening';
import Launch from '../../src/stores/Launch';
import {Problem} from '../../src/utils/problem';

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

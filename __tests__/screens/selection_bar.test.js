import '../support/stores';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import SelectionBar from '../../src/components/archive/selection_bar';
import {confirmDelete, pickCategory} from '../../src/components/sheets/ask';
import Archive from '../../src/stores/Archive';
import Selection from '../../src/stores/Selection';
import {addLink, addPath, titlesOf} from '../storage/support';

jest.mock('@react-navigation/native', () => ({
  useFocusEffect: effect => require('react').useEffect(effect, [effect]),
}));
jest.mock('../../src/components/sheets/ask', () => ({
  attempt: (_, task) => task,
  confirmDelete: jest.fn(),
  pickCategory: jest.fn(),
}));
jest.mock(
  '../../src/components/controls/tappable',
  () => require('react-native').Pressable,
);

let inbox, work;

beforeEach(async () => {
  [inbox, work] = await addPath('Inbox', 'Work');
  await addLink(inbox, {title: 'Pear'});
  await addLink(inbox, {title: 'Plum'});
  await Archive.refresh();
  Archive.setSelecting(true);
  Archive.rows.forEach(Selection.toggle);
});

test('Android’s Back leaves Select, and not the app', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  render(<SelectionBar />);
  const [event, onBack] = listen.mock.lastCall;
  act(() => {
    expect([event, onBack()]).toEqual(['hardwareBackPress', true]);
  });
  expect([Archive.is_selecting, Selection.ids.size]).toEqual([false, 0]);
});

test.each([
  ['move', pickCategory, ({onChoose}) => onChoose(work), 'Moved 2 items'],
  ['delete', confirmDelete, ({action}) => action(), 'Deleted 2 items'],
])(
  'the sheet to %s says what the list hides, and outlasts a save',
  async (button, sheet, confirm, outcome) => {
    render(<SelectionBar />);
    await act(() => Archive.show({search: 'plum'}));
    const {children: hidden} = (await screen.findByText(/^1 selected/)).props;
    fireEvent.press(screen.getByTestId(`selection-${button}`));
    const [question] = sheet.mock.lastCall;
    expect(question.message).toContain(hidden);

    await act(async () => {
      await Archive.reveal(await addLink(inbox, {title: 'Fig'}));
      await confirm(question);
    });
    expect(Archive.announcement.text).toContain(outcome);
    expect(await titlesOf()).toHaveLength(button === 'move' ? 3 : 1);
  },
);

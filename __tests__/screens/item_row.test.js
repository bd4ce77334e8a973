// The phone's own list, rows and Links, over a system that the test plays.
import '../support/stores';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import Repository from '../../src/api/archive/Repository';
import ItemRow from '../../src/components/cells/item_row';
import {attemptOpening} from '../../src/components/sheets/ask';
import {present} from '../../src/components/sheets/present';
import Archive from '../../src/stores/Archive';
import {formatDate, formatMoment} from '../../src/utils/format';
import {PALETTES} from '../../src/utils/theme';
import {addImage, addLink, addPath, readNext} from '../storage/support';

jest.mock('../../src/components/sheets/present');

const URL = 'https://example.org/page';

let ai;

beforeEach(async () => {
  [, ai] = await addPath('Research', 'AI');
  await Archive.refresh();
  present.mockClear();
  Linking.openURL.mockReset().mockResolvedValue(true);
});

const openLink = item => attemptOpening(Archive.openLink(item));

async function showRow(item, props) {
  render(<ItemRow item={item} search="" onOpen={openLink} {...props} />);
  await waitFor(() => screen.getByTestId('item-row'));
  return screen.getByTestId('item-row');
}

const lastOpened = async ({id}) => (await Archive.findItem(id)).lastOpenedAt;

describe('a row', () => {
  test('names its date and category, and a title that is a date only there', async () => {
    const item = await addImage(ai);
    const date = formatDate(item.createdAt);
    expect(await showRow(item)).toHaveTextContent(`Image${date} · AI`);

    const title = `${formatMoment(item.createdAt)} (37)`;
    expect(await showRow({...item, title})).toHaveTextContent(`${title} · AI`);
    expect(screen.getByText(`${title} · AI`)).toHaveStyle({
      color: PALETTES.light.muted,
    });
  });

  test('with a date for its title leads with its headline, but not in title order', async () => {
    const title = '12 Jan 2027, 14:02 (7)';
    await addImage(ai, {title});
    const item = await readNext('Glycolysis\nThe Krebs cycle');
    const caption = `${title} · AI`;
    expect(await showRow(item, {search: 'krebs'})).toHaveTextContent(
      `GlycolysisThe Krebs cycle${caption}`,
    );
    expect(await showRow(item, {search: 'glyc'})).toHaveTextContent(
      `Glycolysis${caption}`,
    );
    await act(() => Archive.sortBy('title'));
    expect(await showRow(item)).toHaveTextContent(caption);
  });

  test.each([
    [{displacement: 'saved'}, /^Just saved · .* · AI$/],
    [{displacement: 'renamed'}, /^Renamed · .* · AI$/],
  ])('with %j says “%s”', async (state, words) => {
    await showRow({...(await addLink(ai)), ...state});
    expect(screen.getByText(words)).toBeTruthy();
  });

  test('gives the path of a category whose name another has too', async () => {
    const [, other] = await addPath('Work', 'ai');
    await Archive.refresh();
    expect(await showRow(await addLink(ai))).toHaveTextContent(
      /· Research > AI$/,
    );
    expect(await showRow(await addLink(other))).toHaveTextContent(
      /· Work > ai$/,
    );
  });

  test('marks a search’s words in its title, domain and note', async () => {
    const item = await addLink(ai, {title: 'Curry', note: 'kaffir lime'});
    await showRow(item, {search: 'lime example cur'});
    const marked = screen.getAllByTestId('match');
    expect(marked.map(({children}) => children[0])).toEqual([
      'Cur',
      'example',
      'lime',
    ]);
  });

  test('of a link has a button for its Details, which does not open it', async () => {
    const item = await addLink(ai);
    const onInspect = jest.fn();
    await showRow(item, {onInspect});
    fireEvent.press(screen.getByLabelText('Details'));
    expect(onInspect).toHaveBeenCalledWith(item);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});

describe('opening a link', () => {
  test('hands its address to the system, and records that', async () => {
    const item = await addLink(ai);
    const {revision} = Archive;
    fireEvent.press(await showRow(item));
    await waitFor(() => expect(Archive.revision).toBe(revision + 1));
    expect(Linking.openURL.mock.calls).toEqual([[URL]]);
    expect(await lastOpened(item)).toBeGreaterThan(0);
    expect(present).not.toHaveBeenCalled();
  });

  // The words are those of RCTLinkingManager.mm and IntentModule.kt.
  test.each([
    ['iOS', `Unable to open URL: ${URL}`],
    [
      'Android',
      `Could not open URL '${URL}': No Activity found to handle Intent`,
    ],
  ])('that %s refuses says so, and records nothing', async (_, words) => {
    const item = await addLink(ai);
    Linking.openURL.mockRejectedValue(new Error(words));
    fireEvent.press(await showRow(item));
    await waitFor(() =>
      expect(present).toHaveBeenCalledWith('choice', {
        title: 'The link could not be opened',
        message: expect.stringMatching(/^No app on this device would open it/),
      }),
    );
    expect(await lastOpened(item)).toBeNull();
  });

  test('is not called a failure when only recording it fails', async () => {
    const item = await addLink(ai);
    jest.spyOn(Repository, 'noteOpened').mockRejectedValue(new Error('full'));
    await openLink(item);
    expect(Repository.noteOpened).toHaveBeenCalled();
    expect(present).not.toHaveBeenCalled();
  });

  test('at another address opens that one, and leaves the stored one unopened', async () => {
    const item = await addLink(ai);
    await Archive.openLink(item, 'https://example.net/');
    expect(Linking.openURL.mock.calls).toEqual([['https://example.net/']]);
    expect(await lastOpened(item)).toBeNull();
  });
});

import {
  find,
  findText,
  PATIENCE,
  press,
  sheetsClosed,
  showApp,
  type,
} from './form_support';
import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import Repository from '../../src/api/archive/Repository';
import Editor from '../../src/stores/Editor';
import {addLink, addPath} from '../storage/support';

const detailsOf = item => () => Editor.showDetails(item);

test('the duplicate warning names every category that holds the link', async () => {
  const [work, shops] = await addPath('Work', 'Shops');
  const [home] = await addPath('Home');
  for (const categoryId of [work, shops, shops, home]) {
    await addLink(categoryId, {url: 'www.shop.test/x'});
  }
  await showApp(Editor.addLink);
  await type('field-url', 'shop.test/x');
  await press('save');
  expect(
    await findText('Already saved in Home, Work > Shops and Work'),
  ).toBeTruthy();
  expect(screen.getByText(/^“Link” and 3 other links/)).toBeTruthy();
});

test('“Open in browser” opens the address shown, or says why it cannot', async () => {
  const [inbox] = await addPath('Inbox');
  await showApp(detailsOf(await addLink(inbox)));
  await type('field-url', 'hello');
  await press('open-link');
  await findText(/not a web address/);

  await type('field-url', 'example.net/new');
  await press('open-link');
  expect(Linking.openURL.mock.calls).toEqual([['https://example.net/new']]);
});

test('a changed address has never been opened', async () => {
  const [inbox] = await addPath('Inbox');
  const item = await addLink(inbox);
  await Repository.noteOpened(item.id);
  await showApp(detailsOf(item));
  await find('field-url');
  expect(screen.queryByText('Never')).toBeNull();

  await type('field-url', 'example.net/new');
  expect(screen.getByText('Never')).toBeTruthy();
  expect(screen.getByText('example.net')).toBeTruthy();
  await press('save');
  await waitFor(
    () => expect(screen.queryByTestId('save')).toBeNull(),
    PATIENCE,
  );
  expect((await Repository.getItem(item.id)).lastOpenedAt).toBeNull();
});

test('a form under another for the same item shows, and keeps, what that one saved', async () => {
  const [inbox] = await addPath('Inbox');
  const a = await addLink(inbox, {title: 'A', url: 'a.test'});
  await addLink(inbox, {title: 'B', url: 'b.test'});
  const titleBecomes = title => screen.findByDisplayValue(title, {}, PATIENCE);
  async function openExisting(url, title) {
    await type('field-url', url);
    await press('save');
    await press('open-existing');
    await sheetsClosed();
    await titleBecomes(title);
  }

  await showApp(detailsOf(a));
  await openExisting('b.test', 'B');
  await openExisting('a.test', 'A');
  await type('field-note', 'Keep me');
  await press('save');
  await titleBecomes('B');
  await press('back');
  await press('discard');
  await titleBecomes('A');
  expect((await find('field-note')).props.value).toBe('Keep me');

  await type('field-url', 'c.test');
  await press('save');
  await waitFor(
    () => expect(screen.queryByTestId('save')).toBeNull(),
    PATIENCE,
  );
  expect(await Repository.getItem(a.id)).toMatchObject({
    note: 'Keep me',
    link: {domain: 'c.test'},
  });
});

test.each([
  ['is saved', 'example.net/new', expect.any(Number)],
  ['is changed again', 'example.net/other', null],
])(
  'an address that is opened and then %s has its own time',
  async (_, url, lastOpenedAt) => {
    const item = await addLink((await addPath('Inbox'))[0]);
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await showApp(detailsOf(item));
    await type('field-url', 'example.net/new');
    await press('open-link');
    await waitFor(
      () => expect(screen.queryByText('Never')).toBeNull(),
      PATIENCE,
    );
    await type('field-url', url);
    expect(Boolean(screen.queryByText('Never'))).toBe(!lastOpenedAt);
    await press('save');
    await waitFor(
      () => expect(screen.queryByTestId('save')).toBeNull(),
      PATIENCE,
    );
    expect(await Repository.getItem(item.id)).toMatchObject({lastOpenedAt});
  },
);

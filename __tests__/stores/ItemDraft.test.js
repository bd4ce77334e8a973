import {query} from '../support/phone';
import {shownTitles} from '../support/stores';
import {getParent} from 'mobx-state-tree';
import Repository from '../../src/api/archive/Repository';
import Pixels from '../../src/api/pixels/Pixels';
import Archive from '../../src/stores/Archive';
import Settings from '../../src/stores/Settings';
import {createEdit} from '../../src/stores/models/EditQueue';
import {Problem} from '../../src/utils/problem';
import {addImage, addLink, addPath, titlesOf} from '../storage/support';

jest.mock('../../src/api/Haptics', () => ({}));
jest.mock('../../src/api/intake/Intake', () => ({keep() {}, discard() {}}));
jest.mock('../../src/api/pixels/Pixels', () => ({
  encodeFile: async () => require('../storage/support').imageOf(),
}));

let research;
let ai;

beforeEach(async () => {
  [research, ai] = await addPath('Research', 'AI');
  await Archive.refresh();
});

function draftOf(record, typed = {}) {
  const {draft} = createEdit(record);
  Object.entries(typed).forEach(([field, value]) => draft.change(field, value));
  return draft;
}

const save = (draft, options) => getParent(draft).save(options);

const draftFor = (item, typed) => draftOf({form: 'details', item}, typed);

test('an image’s title starts as the date and time', () => {
  jest.useFakeTimers({now: new Date(2027, 0, 6, 9, 5)});
  expect(draftOf({form: 'image'})).toMatchObject({
    title: '6 Jan 2027, 09:05',
    is_title_suggested: true,
    has_changes: false,
  });
});

test('a link’s title follows its address until one is typed', () => {
  const draft = draftOf({form: 'link'}, {url: 'www.example.org/caf%C3%A9/?a'});
  expect(draft.title).toBe('example.org/café');
  draft.change('url', 'example');
  expect(draft.title).toBe('');
  draft.change('title', 'Mine');
  draft.change('url', 'example.net');
  expect(draft.title).toBe('Mine');

  draft.change('title', '');
  draft.change('url', 'example.com');
  expect(draft.title).toBe('example.com');
});

test('pasted words become the title, and leave the address’s field', async () => {
  const url = 'https://c.test/z great read';
  const draft = draftOf({form: 'link'}, {url, category: ai});
  draft.tidyUrl();
  expect(draft).toMatchObject({url: 'https://c.test/z', title: 'great read'});

  expect(
    await save(draftOf({form: 'link'}, {url, category: ai})),
  ).toMatchObject({title: 'great read', link: {url: 'https://c.test/z'}});
});

test.each([
  ['example.org/page', 'example.net/new'],
  ['example.org', 'example.net/new'],
  ['Mine', 'Mine'],
])('a stored title %j is %j after the address changes', async (title, next) => {
  const item = await addLink(ai, {title});
  const draft = draftFor(item, {url: 'example.net/new'});
  expect(draft.title).toBe(next);
  draft.change('url', item.link.url);
  expect(draft.has_changes).toBe(false);
});

test('the category starts as the default, the one in view, or the newest item’s', async () => {
  const starting = () => draftOf({form: 'link'}).category;
  expect(starting()).toBeNull();
  const [inbox] = await addPath('Inbox');
  await addLink(ai);
  await addLink(inbox);
  await Archive.refresh();
  expect(starting()).toBe(inbox);
  await Archive.show({category_id: ai});
  expect(starting()).toBe(ai);
  await Settings.change({defaultCategoryId: research});
  expect(starting()).toBe(research);
  await Settings.change({defaultCategoryId: 'deleted'});
  expect(starting()).toBe(ai);
});

test('refusals stand beside their fields, and nothing is cut or encoded', async () => {
  const note = 'x'.repeat(5001);
  const draft = draftOf({form: 'image'}, {title: '  ', note});
  const encode = jest.spyOn(Pixels, 'encodeFile');
  expect(await save(draft)).toBeNull();
  expect(Object.keys(draft.errors).sort()).toEqual([
    'category',
    'note',
    'title',
  ]);
  expect(draft).toMatchObject({note, refusal: {field: 'title'}});
  expect(encode).not.toHaveBeenCalled();

  draft.change('title', 'Chart');
  expect(draft.errors.title).toBeUndefined();
  await save(draft);
  expect(draft.refusal).toEqual({field: 'category'});
});

test('a category that has gone is refused beside its field', async () => {
  const draft = draftOf({form: 'image'}, {category: 'gone'});
  await save(draft);
  expect(draft.errors).toEqual({category: 'That category no longer exists'});
  expect(draft.failure).toBeNull();
});

test('an overlong paste is refused at once, and a half-typed address is not', () => {
  const draft = draftOf({form: 'link'}, {url: 'a'.repeat(20000)});
  expect(draft.errors.url).toMatch('too long');
  draft.change('url', 'exam');
  expect(draft.errors.url).toBeUndefined();
});

test('saving twice makes one item', async () => {
  const draft = draftOf({form: 'image'}, {title: 'Chart', category: ai});
  const together = await Promise.all([save(draft), save(draft)]);
  expect(together).toMatchObject([{title: 'Chart'}, null]);
  expect(await save(draft)).toBeNull();
  expect(await titlesOf()).toEqual(['Chart']);
  expect(shownTitles()).toEqual(['Chart']);
  expect(getParent(draft)).toMatchObject({state: 'closed', outcome: 'saved'});
});

test('a failed save keeps the text, and Save works again', async () => {
  const typed = {title: 'Chart', note: 'Keep me', category: ai};
  const draft = draftOf({form: 'image'}, typed);
  jest
    .spyOn(Repository, 'saveItem')
    .mockRejectedValueOnce(new Problem('no-space', 'Not enough space'));
  expect(await save(draft)).toBeNull();
  expect(draft).toMatchObject({...typed, failure: 'Not enough space'});
  expect(shownTitles()).toEqual([]);

  expect(await save(draft)).toMatchObject({note: 'Keep me'});
  expect(draft.failure).toBeNull();
});

test('a stored item counts as saved even if the list cannot be read', async () => {
  const draft = draftOf({form: 'link'}, {url: 'example.org', category: ai});
  jest
    .spyOn(Repository, 'listCategories')
    .mockRejectedValueOnce(new Error('I/O'));
  expect(await save(draft)).toMatchObject({title: 'example.org'});
  expect(Archive.problem).toContain('I/O');
});

test('a duplicate link waits for “Save anyway”', async () => {
  const existing = await addLink(ai);
  const draft = draftOf(
    {form: 'link'},
    {url: 'EXAMPLE.org/page/', category: ai},
  );
  expect(await save(draft)).toBeNull();
  expect(draft.duplicates).toEqual([existing]);
  await save(draft, {allowDuplicate: true});
  expect(await titlesOf()).toHaveLength(2);
});

test('an edited link is checked when its address changes', async () => {
  await addLink(ai);
  const twin = await addLink(ai);
  const other = await addLink(ai, {url: 'example.net'});

  const moved = draftFor(other, {url: 'example.org/page'});
  expect(await save(moved)).toBeNull();
  expect(moved.duplicates).toHaveLength(2);
  const annotated = draftFor(twin, {note: 'Read it'});
  expect(await save(annotated)).toMatchObject({id: twin.id, note: 'Read it'});
});

test('a link is no duplicate of itself', async () => {
  const draft = draftFor(await addLink(ai), {url: 'www.example.org/page'});
  expect((await save(draft)).link.url).toBe('https://www.example.org/page');
});

test('editing the details keeps the files and what Archive shows', async () => {
  const item = await addImage(ai);
  await Archive.show({category_id: research});
  const draft = draftFor(item, {title: 'Renamed'});
  expect((await save(draft)).image).toEqual(item.image);
  expect(Archive.category_id).toBe(research);
  expect(shownTitles()).toEqual(['Renamed']);
});

test('a form writes only what it changed', async () => {
  const item = await addLink(ai);
  const older = draftFor(item, {title: 'Renamed'});
  await save(draftFor(item, {note: 'Keep me', category: research}));
  expect(await save(older)).toMatchObject({
    title: 'Renamed',
    note: 'Keep me',
    categoryId: research,
  });
});

test('a form catches up with what another saved, and keeps what was typed', async () => {
  const item = await addLink(ai);
  const older = draftFor(item, {title: 'Typed'});
  older.catchUp(await save(draftFor(item, {title: 'Other', note: 'New'})));
  expect(older).toMatchObject({title: 'Typed', note: 'New'});
  expect(older.values).toEqual({id: item.id, type: 'link', title: 'Typed'});
});

test('a title that another form typed no longer follows the address', async () => {
  const item = await addLink(ai, {title: 'example.org/page'});
  const older = draftFor(item, {url: 'example.com'});
  older.catchUp(await save(draftFor(item, {title: 'Mine'})));
  older.change('url', 'example.net');
  expect(older.title).toBe('Mine');
});

test('an address and a title that would now be refused stop no other edit', async () => {
  const {id} = await addLink(ai);
  const url = 'https://https//l.test';
  query(`UPDATE LinkData SET url = '${url}'`);
  query('UPDATE Item SET title = char(8203)');
  const draft = draftFor(await Repository.getItem(id), {note: 'Still mine'});
  expect(draft.link.url).toBe(url);
  expect(await save(draft)).toMatchObject({
    title: '\u200b',
    note: 'Still mine',
    link: {url},
  });
});

import {query} from '../support/phone';
import {shownTitles} from '../support/stores';
import Repository from '../../src/api/archive/Repository';
import Archive from '../../src/stores/Archive';
import Settings from '../../src/stores/Settings';
import ItemDraft, {draftSnapshot} from '../../src/stores/models/ItemDraft';
import {Problem} from '../../src/utils/problem';
import {
  addImage,
  addLink,
  addPath,
  imageOf,
  titlesOf,
} from '../storage/support';

let research;
let ai;

beforeEach(async () => {
  [research, ai] = await addPath('Research', 'AI');
  await Archive.refresh();
});

function draftOf(source, typed = {}) {
  const draft = ItemDraft.create(draftSnapshot(source));
  Object.entries(typed).forEach(([field, value]) => draft.change(field, value));
  return draft;
}

const write = values => Repository.saveItem({...values, image: imageOf()});

const draftFor = (item, typed) => draftOf({type: item.type, item}, typed);

test('an image’s title starts as the date and time', () => {
  jest.useFakeTimers({now: new Date(2027, 0, 6, 9, 5)});
  expect(draftOf({type: 'image'})).toMatchObject({
    title: '6 Jan 2027, 09:05',
    is_title_suggested: true,
    has_changes: false,
  });
});

test('a link’s title follows its address until one is typed', () => {
  const draft = draftOf({type: 'link'}, {url: 'www.example.org/caf%C3%A9/?a'});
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
  const draft = draftOf({type: 'link'}, {url, category: ai});
  draft.tidyUrl();
  expect(draft).toMatchObject({url: 'https://c.test/z', title: 'great read'});

  expect(
    await draftOf({type: 'link'}, {url, category: ai}).save(),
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
  const starting = () => draftOf({type: 'link'}).category;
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
  const draft = draftOf({type: 'image'}, {title: '  ', note});
  const encode = jest.fn();
  expect(await draft.save({write: encode})).toBeNull();
  expect(Object.keys(draft.errors).sort()).toEqual([
    'category',
    'note',
    'title',
  ]);
  expect(draft).toMatchObject({note, refusal: {field: 'title'}});
  expect(encode).not.toHaveBeenCalled();

  draft.change('title', 'Chart');
  expect(draft.errors.title).toBeUndefined();
  await draft.save({write: encode});
  expect(draft.refusal).toEqual({field: 'category'});
});

test('a category that has gone is refused beside its field', async () => {
  const draft = draftOf({type: 'image'}, {category: 'gone'});
  await draft.save({write});
  expect(draft.errors).toEqual({category: 'That category no longer exists'});
  expect(draft.failure).toBeNull();
});

test('an overlong paste is refused at once, and a half-typed address is not', () => {
  const draft = draftOf({type: 'link'}, {url: 'a'.repeat(20000)});
  expect(draft.errors.url).toMatch('too long');
  draft.change('url', 'exam');
  expect(draft.errors.url).toBeUndefined();
});

test('saving twice makes one item', async () => {
  const draft = draftOf({type: 'image'}, {title: 'Chart', category: ai});
  const together = await Promise.all([
    draft.save({write}),
    draft.save({write}),
  ]);
  expect(together).toMatchObject([{title: 'Chart'}, null]);
  expect(await draft.save({write})).toBeNull();
  expect(await titlesOf()).toEqual(['Chart']);
  expect(shownTitles()).toEqual(['Chart']);
  expect(draft).toMatchObject({is_saved: true, has_changes: false});
});

test('a failed save keeps the text, and Save works again', async () => {
  const typed = {title: 'Chart', note: 'Keep me', category: ai};
  const draft = draftOf({type: 'image'}, typed);
  jest
    .spyOn(Repository, 'saveItem')
    .mockRejectedValueOnce(new Problem('no-space', 'Not enough space'));
  expect(await draft.save({write})).toBeNull();
  expect(draft).toMatchObject({...typed, failure: 'Not enough space'});
  expect(shownTitles()).toEqual([]);

  expect(await draft.save({write})).toMatchObject({note: 'Keep me'});
  expect(draft.failure).toBeNull();
});

test('a stored item counts as saved even if the list cannot be read', async () => {
  const draft = draftOf({type: 'link'}, {url: 'example.org', category: ai});
  jest
    .spyOn(Repository, 'listCategories')
    .mockRejectedValueOnce(new Error('I/O'));
  expect(await draft.save()).toMatchObject({title: 'example.org'});
  expect(Archive.problem).toContain('I/O');
});

test('a duplicate link waits for “Save anyway”', async () => {
  const existing = await addLink(ai);
  const draft = draftOf(
    {type: 'link'},
    {url: 'EXAMPLE.org/page/', category: ai},
  );
  expect(await draft.save()).toBeNull();
  expect(draft.duplicates).toEqual([existing]);
  await draft.save({allowDuplicate: true});
  expect(await titlesOf()).toHaveLength(2);
});

test('an edited link is checked when its address changes', async () => {
  await addLink(ai);
  const twin = await addLink(ai);
  const other = await addLink(ai, {url: 'example.net'});

  const moved = draftFor(other, {url: 'example.org/page'});
  expect(await moved.save()).toBeNull();
  expect(moved.duplicates).toHaveLength(2);
  const annotated = draftFor(twin, {note: 'Read it'});
  expect(await annotated.save()).toMatchObject({id: twin.id, note: 'Read it'});
});

test('a link is no duplicate of itself', async () => {
  const draft = draftFor(await addLink(ai), {url: 'www.example.org/page'});
  expect((await draft.save()).link.url).toBe('https://www.example.org/page');
});

test('editing the details keeps the files and what Archive shows', async () => {
  const item = await addImage(ai);
  await Archive.show({category_id: research});
  const draft = draftFor(item, {title: 'Renamed'});
  expect((await draft.save({keepView: true})).image).toEqual(item.image);
  expect(Archive.category_id).toBe(research);
  expect(shownTitles()).toEqual(['Renamed']);
});

test('a form writes only what it changed', async () => {
  const item = await addLink(ai);
  const older = draftFor(item, {title: 'Renamed'});
  await draftFor(item, {note: 'Keep me', category: research}).save();
  expect(await older.save()).toMatchObject({
    title: 'Renamed',
    note: 'Keep me',
    categoryId: research,
  });
});

test('a form catches up with what another saved, and keeps what was typed', async () => {
  const item = await addLink(ai);
  const older = draftFor(item, {title: 'Typed'});
  older.catchUp(await draftFor(item, {title: 'Other', note: 'New'}).save());
  expect(older).toMatchObject({title: 'Typed', note: 'New'});
  expect(older.values).toEqual({id: item.id, type: 'link', title: 'Typed'});
});

test('a title that another form typed no longer follows the address', async () => {
  const item = await addLink(ai, {title: 'example.org/page'});
  const older = draftFor(item, {url: 'example.com'});
  older.catchUp(await draftFor(item, {title: 'Mine'}).save());
  older.change('url', 'example.net');
  expect(older.title).toBe('Mine');
});

test('an address and a title that would now be refused stop no other edit', async () => {
  const {id} = await addLink(ai);
  const url = 'https://https//l.test';
  query(`UPDATE LinkData SET url = '${url}'`);
  query('UPDATE Item SET title = char(8203)');
  const draft = draftFor(await Repository.getItem(id), {note: 'Still mine'});
  expect(draft.checkUrl()).toBe(url);
  expect(await draft.save()).toMatchObject({
    title: '\u200b',
    note: 'Still mine',
    link: {url},
  });
});

test('parts are saved only with room for their number in the title', async () => {
  const draft = draftOf(
    {type: 'image'},
    {title: 'a'.repeat(115), category: ai},
  );
  const writeParts = async values => [await write(values), await write(values)];
  expect(await draft.save({write: writeParts, partCount: 2})).toBeNull();
  expect(draft.errors.title).toMatch('at most 114');

  draft.change('title', 'Page');
  await draft.save({write: writeParts, partCount: 2});
  expect(shownTitles()).toEqual(['Page', 'Page']);
});

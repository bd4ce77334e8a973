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

const getImage = async () => imageOf();

test('an image’s title starts as the date and time', () => {
  jest.useFakeTimers({now: new Date(2027, 0, 6, 9, 5)});
  expect(draftOf({type: 'image'})).toMatchObject({
    title: '6 Jan 2027, 09:05',
    is_title_suggested: true,
    has_changes: false,
  });
});

test('a link’s title follows its domain until one is typed', () => {
  const draft = draftOf({type: 'link'}, {url: 'www.example.org/a'});
  expect(draft.title).toBe('example.org');
  draft.change('title', 'Mine');
  draft.change('url', 'example.net');
  expect(draft.title).toBe('Mine');
});

test('the category starts as the default, else the one being viewed', async () => {
  expect(draftOf({type: 'link'}).category).toBeNull();
  await Archive.show({category_id: ai});
  expect(draftOf({type: 'link'}).category).toBe(ai);
  await Settings.change({defaultCategoryId: research});
  expect(draftOf({type: 'link'}).category).toBe(research);
  await Settings.change({defaultCategoryId: 'deleted'});
  expect(draftOf({type: 'link'}).category).toBe(ai);
});

test('refusals stand beside their fields, and nothing is cut or encoded', async () => {
  const note = 'x'.repeat(5001);
  const draft = draftOf({type: 'image'}, {title: '  ', note});
  const encode = jest.fn();
  expect(await draft.save({getImage: encode})).toBeNull();
  expect(Object.keys(draft.errors).sort()).toEqual([
    'category',
    'note',
    'title',
  ]);
  expect(draft).toMatchObject({note, first_invalid_field: 'title'});
  expect(encode).not.toHaveBeenCalled();

  draft.change('title', 'Chart');
  expect(draft.first_invalid_field).toBe('category');
});

test('saving twice makes one item', async () => {
  const draft = draftOf({type: 'image'}, {title: 'Chart', category: ai});
  const together = await Promise.all([
    draft.save({getImage}),
    draft.save({getImage}),
  ]);
  expect(together).toMatchObject([{title: 'Chart'}, null]);
  expect(await draft.save({getImage})).toBeNull();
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
  expect(await draft.save({getImage})).toBeNull();
  expect(draft).toMatchObject({...typed, failure: 'Not enough space'});
  expect(shownTitles()).toEqual([]);

  expect(await draft.save({getImage})).toMatchObject({note: 'Keep me'});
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
  expect(draft.duplicate).toEqual(existing);
  await draft.save({allowDuplicate: true});
  expect(await titlesOf()).toHaveLength(2);
});

test('an edited link is checked when its address changes', async () => {
  await addLink(ai);
  const twin = await addLink(ai);
  const other = await addLink(ai, {url: 'example.net'});

  const moved = draftOf({type: 'link', item: other}, {url: 'example.org/page'});
  expect(await moved.save()).toBeNull();
  expect(moved.duplicate).not.toBeNull();
  const annotated = draftOf({type: 'link', item: twin}, {note: 'Read it'});
  expect(await annotated.save()).toMatchObject({id: twin.id, note: 'Read it'});
});

test('editing the details keeps the files and what Archive shows', async () => {
  const item = await addImage(ai);
  await Archive.show({category_id: research});
  const {view} = Archive.listing;
  const draft = draftOf({type: 'image', item}, {title: 'Renamed'});
  expect((await draft.save({keepView: true})).image).toEqual(item.image);
  expect([Archive.category_id, Archive.listing.view]).toEqual([research, view]);
  expect(shownTitles()).toEqual(['Renamed']);
});

import {findText, press, sheetsClosed, showApp, type} from './form_support';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {showCategoryMenu} from '../../src/components/categories/category_menu';
import {currentSheet} from '../../src/components/sheets/present';
import Categories from '../../src/stores/Categories';
import Organiser from '../../src/stores/Organiser';
import Settings from '../../src/stores/Settings';
import {startingCategory} from '../../src/stores/models/draft_snapshot';
import {addLink, addPath} from '../storage/support';
import {device} from '../support/phone';

const tree = () =>
  Categories.tree.map(({id, count}) => `${Categories.fullName(id)} ${count}`);

async function openMenu(id) {
  await showApp();
  act(() => {
    showCategoryMenu(id, () => {});
  });
}

async function startDeleting(id) {
  await openMenu(id);
  await press('menu-delete');
}

test('deleting a root says what “Move contents to parent” will do', async () => {
  const [work] = await addPath('Work', 'Ideas');
  await addLink(work);
  await startDeleting(work);
  expect(
    await findText(
      'It has no parent, so “Ideas” will move to the top level, and you choose a place for the 1 item directly in it.',
    ),
  ).toBeTruthy();
});

test('right-to-left names keep their places in what deleting says', async () => {
  const [parent, doomed] = await addPath('عمل', 'قديم', 'أفكار');
  await Organiser.create('أفكار', parent);
  await startDeleting(doomed);
  const hint = (await findText(/^Its contents/)).props.children;
  expect(hint.replace(/\u200e\u2068.*?\u2069/g, 'NAME')).toBe(
    'Its contents move to NAME. Its sub-category “NAME” becomes “NAME”.',
  );
});

test('a new home that takes a sub-category’s name is confirmed first', async () => {
  const [work] = await addPath('Work', 'Ideas');
  await addLink(work);
  await startDeleting(work);
  await press('delete-keep-contents');
  await press('category-new');
  await type('category-name', 'ideas');
  await press('category-create');
  await findText(/“Ideas” becomes “Ideas \(2\)”/);
  expect(tree()).toEqual(['Work 1', 'Work > Ideas 0', 'ideas 0']);

  await press('confirm-delete');
  await sheetsClosed();
  expect(tree()).toEqual(['ideas 1', 'Ideas (2) 0']);
});

test('deleting a category above the default says that the default goes', async () => {
  const [work, ideas] = await addPath('Work', 'Ideas');
  await Settings.change({defaultCategoryId: ideas});
  await startDeleting(work);
  await findText('It holds 1 sub-category.');
  await press('delete-everything');
  expect(
    await findText(/default category, “Ideas”, goes with it/),
  ).toBeTruthy();
});

test('the default category is reported deleted, also when the setting cannot be written', async () => {
  const [work] = await addPath('Work');
  await Settings.change({defaultCategoryId: work});
  await startDeleting(work);
  await findText(/It is the default category/);
  device.beforeStep = step => {
    if (step === 'write settings') {
      throw new Error('database or disk is full');
    }
  };
  await press('confirm-delete');
  await findText('The category was deleted');
  expect(tree()).toEqual([]);

  await Settings.load();
  expect(Settings.defaultCategoryId).toBe(work);
  expect(startingCategory()).toBeNull();
});

describe('a category that no longer exists', () => {
  let work, ideas;
  const vanish = id => act(() => Organiser.deleteEverything(id));

  beforeEach(async () => {
    [work, ideas] = await addPath('Work', 'Ideas');
    await addPath('Home');
    await addLink(work);
  });

  test('has no menu', async () => {
    await openMenu('gone');
    expect(currentSheet()).toBeNull();
  });

  test.each(['add-child', 'rename', 'move', 'delete'])(
    'leaves its menu’s %s with nothing to do',
    async action => {
      await openMenu(work);
      await vanish(work);
      await press(`menu-${action}`);
      await sheetsClosed();
      expect(tree()).toEqual(['Home 0']);
    },
  );

  test('can be moved nowhere', async () => {
    await openMenu(ideas);
    await press('menu-move');
    await findText('Top level');
    await vanish(ideas);
    expect(screen.getAllByText('That category no longer exists')).toHaveLength(
      3,
    );
  });

  test('is said to be gone when its items get a home', async () => {
    await startDeleting(work);
    await press('delete-keep-contents');
    await findText('Move 1 item to');
    await vanish(work);
    fireEvent.press(screen.getByText('Home'));
    expect(await findText('That category no longer exists')).toBeTruthy();
  });
});

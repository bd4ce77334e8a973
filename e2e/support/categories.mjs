// What a user does in the Categories tab.
import {answer, createNamed, named} from './filing.mjs';

/** The “…” beside a category's row. */
export const menuOf = row => row.locator('..').getByTestId('category-menu');

export async function fromMenu(app, name, action) {
  await menuOf(named(app, 'category-row', name).last()).tap();
  await answer(app, `menu-${action}`);
}

export async function addRoot(app, name) {
  await app.tap('categories-add');
  await createNamed(app, name);
}

export async function addChild(app, parent, name) {
  await fromMenu(app, parent, 'add-child');
  await createNamed(app, name);
}

import {present} from './present';

/**
 * Resolves to `{id}`, or to nothing when cancelled. The options are `title`,
 * `message`, `selectedId`, `noneLabel` (adds a row whose id is null),
 * `refusalFor(id)` (why a row cannot be chosen), `canCreate` and `onChoose(id)`,
 * which is called at once, while the sheet is still closing.
 */
export const pickCategory = options => present('category-picker', options);

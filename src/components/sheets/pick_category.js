import {present} from './present';

/**
 * Calls `onChoose(id)`, and closes once that is done. The other options are
 * `title`, `message`, `selectedId`, `noneLabel` (adds a row whose id is null),
 * `refusalFor(id)` (why a row cannot be chosen) and `canCreate`.
 */
export const pickCategory = options => present('category-picker', options);

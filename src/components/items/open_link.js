import Archive from '../../stores/Archive';
import {attempt} from '../sheets/ask';

/** Opens the address in `draft`, or else the item's own, and reports a refusal. */
export const openLink = (item, draft) =>
  attempt('The link could not be opened', (draft ?? Archive).openLink(item));

import Archive from '../../stores/Archive';
import {attempt} from '../sheets/ask';

/** Opens `url`, or else the item's own address, and reports a refusal. */
export const openLink = (item, url) =>
  attempt('The link could not be opened', Archive.openLink(item, url));

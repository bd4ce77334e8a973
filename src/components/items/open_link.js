import Archive from '../../stores/Archive';
import {attempt} from '../sheets/ask';

export const openLink = item =>
  attempt('The link could not be opened', Archive.openLink(item));

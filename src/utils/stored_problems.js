import {Problem} from './problem';

export const HOW_TO_MEND = 'Restoring a backup that holds it can mend it.';

export const missingFile = cause =>
  new Problem('file-missing', 'Image file not found', {cause});

export const damagedFile = () =>
  new Problem('file-damaged', `This image’s file is damaged. ${HOW_TO_MEND}`);

import {Problem} from './problem';

export const HOW_TO_REPAIR = 'Restoring a backup that holds it can repair it.';

export const missingFile = cause =>
  new Problem('file-missing', 'Image file not found', {cause});

export const damagedFile = () =>
  new Problem('file-damaged', `This image’s file is damaged. ${HOW_TO_REPAIR}`);

export const lostPart = ({kind}) =>
  new Problem(
    kind,
    `A part of this page is missing or damaged, so it cannot be edited. ${HOW_TO_REPAIR}`,
  );

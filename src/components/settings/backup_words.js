import {countOf, formatMoment, listOf} from '../../utils/format';
import {quoted} from '../../utils/isolate';

const nonEmpty = list => list.filter(Boolean);

/** "2 items and 1 category", of those that there are. */
const countsOf = ({itemCount, copyCount, categoryCount}) =>
  listOf(
    nonEmpty([
      itemCount > 0 && countOf(itemCount, 'item'),
      copyCount > 0 && countOf(copyCount, 'copy', 'copies'),
      categoryCount > 0 && countOf(categoryCount, 'category', 'categories'),
    ]),
  );

export function describeSaved(saved) {
  const lost = saved.lost.filter(({isPreview}) => !isPreview).length;
  const without = lost > 0 ? `, without ${countOf(lost, 'whole image')}` : '';
  return `Backed up ${countsOf(saved) || 'an empty archive'}${without}`;
}

/** The `{title, message}` after a backup that may not be whole, or else null. */
export function describeUnsaved(saved) {
  const names = saved.lost.map(
    ({title, isPreview}) =>
      `${quoted(title)}${isPreview ? ' (only its preview)' : ''}`,
  );
  const message = nonEmpty([
    saved.isDamaged &&
      'The archive’s database is damaged. The backup holds all of it that could be read, and restoring it gives you a sound archive. Keep your earlier backups, which may hold more.',
    names.length > 0 &&
      `These images are missing or damaged on this device. Their titles and notes are in the backup, and restoring an earlier one may repair them:\n${names.join('\n')}`,
  ]).join('\n\n');
  return message ? {title: describeSaved(saved), message} : null;
}

/** What a restore adds with this `choice` of lists, as `countsOf` words it. */
function additionsOf(offer, {absent, later, earlier}) {
  const countIf = (isChosen, list) => (isChosen ? list.length : 0);
  return countsOf({
    itemCount: countIf(absent, offer.absent),
    copyCount: countIf(later, offer.later) + countIf(earlier, offer.earlier),
    categoryCount: countIf(absent, offer.categories),
  });
}

/** The question for this `choice`, or null if it would change nothing. */
export function questionOf(offer, choice) {
  const added = additionsOf(offer, choice);
  const repairs =
    offer.repaired.length > 0 && countOf(offer.repaired.length, 'image');
  if (!added) {
    return repairs ? `Repair ${repairs}?` : null;
  }
  const verb = offer.setsAside ? 'Restore' : 'Add';
  return `${verb} ${added}${repairs ? `, and repair ${repairs}` : ''}?`;
}

/** The question's `{title, message, note}`, and whether the backup `canAdd` or repair anything. */
export function describeOffer(offer, choice) {
  const canAdd = Boolean(
    questionOf(offer, {absent: true, later: true, earlier: true}),
  );
  const verdict = offer.isEmpty
    ? 'This backup holds no items.'
    : 'Everything in this backup is already here.';
  const notes = canAdd
    ? [
        offer.setsAside
          ? 'The archive here is damaged or cannot be read. It will be set aside whole, and you will see only what is in this backup.'
          : 'Nothing that is here is replaced or deleted.',
        offer.setsAside &&
          offer.isReadable &&
          'To keep newer items, cancel and back up first.',
        offer.settings && 'The backup’s settings are restored too.',
      ]
    : [offer.lost.length === 0 && verdict];
  return {
    title:
      questionOf(offer, choice) ??
      (canAdd ? 'Choose what to add' : 'Nothing to restore'),
    message:
      offer.createdAt !== null && `Backup of ${formatMoment(offer.createdAt)}`,
    note: nonEmpty(notes).join(' '),
    canAdd,
  };
}

/** What there is to say under a title in one of the question's lists. */
export function detailOf({differences, isDamagedHere, isPreview, isCategory}) {
  return nonEmpty([
    isCategory && 'Category',
    differences &&
      `Its ${listOf(differences)} ${differences.length > 1 ? 'differ' : 'differs'}`,
    isDamagedHere && 'The picture here is missing or damaged',
    isPreview && 'Only its preview',
  ]).join('. ');
}

export function describeRestored({choice, ...offer}) {
  const added = additionsOf(offer, choice);
  const {repaired, lost} = offer;
  return nonEmpty([
    added && `Added ${added}.`,
    repaired.length > 0 && `Repaired ${countOf(repaired.length, 'image')}.`,
    lost.length > 0 &&
      `${countOf(lost.length, 'image is', 'images are')} not whole in the backup.`,
  ]).join(' ');
}

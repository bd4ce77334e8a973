import {countOf, formatNumber} from '../../utils/format';
import {quoted} from '../../utils/isolate';

const TITLES_NAMED = 3;

export const describeCounts = ({itemCount, categoryCount}) =>
  `${countOf(itemCount, 'item')} and ${countOf(categoryCount, 'category', 'categories')}`;

/** Names the first few items whose image file is gone. */
export function listMissing(titles) {
  const named = titles.slice(0, TITLES_NAMED).map(quoted).join(', ');
  const rest = titles.length - TITLES_NAMED;
  return rest > 0 ? `${named} and ${formatNumber(rest)} more` : named;
}

/** The question before a restore, as `{title, message, canAdd}`. */
export function describeOffer(offer) {
  const {itemCount, categoryCount, presentCount, missingTitles} = offer;
  if (itemCount + categoryCount === 0) {
    return {
      title: 'Nothing to restore',
      message:
        presentCount > 0
          ? 'Everything in this backup is already here.'
          : 'This backup holds no items.',
    };
  }
  const sentences = [
    offer.settings
      ? 'This archive is empty, so it also takes the backup’s settings.'
      : 'Nothing that is here now will be changed or removed.',
    presentCount > 0 &&
      `${countOf(presentCount, 'item is', 'items are')} already here.`,
    missingTitles.length > 0 &&
      `The backup has only the title and note of ${countOf(missingTitles.length, 'image')}: ${listMissing(missingTitles)}.`,
  ];
  return {
    title: `Add ${describeCounts(offer)}?`,
    message: sentences.filter(Boolean).join(' '),
    canAdd: true,
  };
}

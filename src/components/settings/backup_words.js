import {countOf, formatNumber} from '../../utils/format';
import {quoted} from '../../utils/isolate';

const MOST_NAMED = 10;

const nonEmpty = list => list.filter(Boolean);

function joined(words) {
  const others = words.slice(0, -1).join(', ');
  return nonEmpty([others, words.at(-1)]).join(' and ');
}

function namesOf(records) {
  const rest = records.length - MOST_NAMED;
  const names = records
    .slice(0, MOST_NAMED)
    .map(({title, isCategory}) =>
      isCategory ? `the category ${quoted(title)}` : quoted(title),
    );
  return joined(rest > 0 ? [...names, `${formatNumber(rest)} more`] : names);
}

/** A sentence for each list of the summary that has a heading and is not empty. */
const nameEach = (summary, headings) =>
  Object.entries(headings)
    .filter(([list]) => summary[list].length > 0)
    .map(([list, heading]) => `${heading}: ${namesOf(summary[list])}.`);

const LEFT_BEHIND = {
  lost: 'Image missing or damaged in the backup',
  lostPreviews: 'Only the preview is missing or damaged in the backup',
  unmended:
    'Still damaged here, as the backup has another version of the image',
  newerHere: 'Newer here, and so kept',
  differing: 'Different in the backup but no newer, and so kept',
  unmovable: 'Moved in the backup to a place that cannot take it here',
  adjusted: 'Given another name or place, to fit in here',
};

const countsOf = ({itemCount, categoryCount}) =>
  joined(
    nonEmpty([
      itemCount > 0 && countOf(itemCount, 'item'),
      categoryCount > 0 && countOf(categoryCount, 'category', 'categories'),
    ]),
  );

export function describeSaved(saved) {
  const lost = saved.lost.length;
  const without = lost > 0 ? `, without ${countOf(lost, 'whole image')}` : '';
  return `Backed up ${countsOf(saved) || 'an empty archive'}${without}`;
}

/** The `{title, message}` after a backup that is not whole, or else null. */
export function describeUnsaved(saved) {
  const sentences = nameEach(saved, {
    lost: 'Image missing or damaged on this device',
    lostPreviews: 'Only the preview is missing or damaged',
  });
  const count = saved.lost.length + saved.lostPreviews.length;
  const advice =
    'Everything else is in the backup, titles and notes included. Keep your earlier backups: restoring one may mend these.';
  return count > 0
    ? {
        title: `Backed up, with ${countOf(count, 'image')} not whole`,
        message: [...sentences, advice].join('\n\n'),
      }
    : null;
}

function questionOf(offer) {
  const {newerThere, mended} = offer;
  if (countsOf(offer)) {
    return `${offer.setsAside ? 'Restore' : 'Add'} ${countsOf(offer)}?`;
  }
  if (newerThere.length > 0) {
    return `Take ${countOf(newerThere.length, 'newer version')}?`;
  }
  return mended.length > 0 && `Mend ${countOf(mended.length, 'image')}?`;
}

/** The question before a restore, as `{title, message, canRestore}`. */
export function describeOffer(offer) {
  const {newerThere, presentCount} = offer;
  const leftBehind = nameEach(offer, LEFT_BEHIND);
  const title = questionOf(offer);
  if (!title) {
    const verdict =
      presentCount > 0
        ? 'Everything in this backup is already here.'
        : 'This backup holds no items.';
    return {
      title: 'Nothing to restore',
      message: leftBehind.join('\n\n') || verdict,
    };
  }
  const sentences = [
    offer.setsAside &&
      'The archive here is damaged. It will be set aside whole, and you will see only what is in this backup.',
    ...nameEach(offer, {
      newerThere: 'Newer in the backup',
      mended: 'Missing or damaged here, and will be mended',
    }),
    ...leftBehind,
    nonEmpty([
      presentCount > 0 &&
        `${countOf(presentCount, 'item is', 'items are')} already here.`,
      offer.settings && 'The backup’s settings are restored too.',
      newerThere.length > 0
        ? 'Taking the newer versions replaces yours, and cannot be undone.'
        : 'Nothing is deleted.',
    ]).join(' '),
  ];
  return {title, message: nonEmpty(sentences).join('\n\n'), canRestore: true};
}

/** What a restore did and left behind, as `{text, isWhole}`. */
export function describeRestored(restored) {
  const {newerThere, mended, takesNewer} = restored;
  const taken = takesNewer ? newerThere.length : 0;
  const done = nonEmpty([
    countsOf(restored) && `Added ${countsOf(restored)}.`,
    taken > 0 && `Took ${countOf(taken, 'newer version')}.`,
    mended.length > 0 && `Mended ${countOf(mended.length, 'image')}.`,
  ]);
  const leftBehind = nameEach(restored, {
    ...(!takesNewer && {newerThere: 'Newer in the backup, but you kept yours'}),
    ...LEFT_BEHIND,
  });
  return {
    text: [...done, ...leftBehind].join(' '),
    isWhole: leftBehind.length === 0,
  };
}

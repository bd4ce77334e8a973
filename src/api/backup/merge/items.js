import {compareDates} from './versions';

const hasSameText = (theirs, mine) =>
  theirs.title === mine.title &&
  theirs.note === mine.note &&
  theirs.categoryId === mine.categoryId &&
  theirs.link?.url === mine.link?.url;

/** Opening a link is no edit, so the later opening stands. */
const lastOpeningOf = (theirs, mine) =>
  theirs.link?.url === mine.link?.url && mine.lastOpenedAt > theirs.lastOpenedAt
    ? mine.lastOpenedAt
    : theirs.lastOpenedAt;

function noteLosses({title}, image, summary) {
  if (!image.canBeTaken) {
    summary.lost.push({title});
  } else if (!image.hasAllFiles) {
    summary.lostPreviews.push({title});
  }
}

/** My image, mended as far as the backup can. */
function keepImage({title}, image, summary) {
  if (image.mendsSome) {
    summary.mended.push({title});
  }
  if (image.leavesDamage && !image.isSame) {
    summary.unmended.push({title});
  }
  return image.mend();
}

function takeNewer(theirs, mine, image, summary) {
  const item = {...theirs, lastOpenedAt: lastOpeningOf(theirs, mine)};
  if (image.canBeTaken && !image.isSame) {
    return {...item, image: image.take()};
  }
  // A damaged image replaces none, and a whole copy of the backup stays newer.
  const updatedAt = theirs.updatedAt - (image.isSame ? 0 : 1);
  return {...item, updatedAt, image: keepImage(item, image, summary)};
}

/** The item to write, or null if mine stays as it is. Adds to the `summary`. */
export function mergeItem(theirs, mine, {summary, files, takesNewer}) {
  const image = files.compare(theirs.image, mine?.image ?? null);
  if (!mine) {
    summary.itemCount++;
    noteLosses(theirs, image, summary);
    return {...theirs, image: image.take()};
  }

  const isSameText = hasSameText(theirs, mine);
  const verdict =
    theirs.type === mine.type ? compareDates(theirs, mine) : 'differing';
  const isNewer = verdict === 'newerThere';
  if (isNewer || image.isSame) {
    noteLosses(theirs, image, summary);
  }

  if (isSameText && image.isSame) {
    summary.presentCount += Number(image.hasAllFiles && !image.mendsSome);
  } else if (!isNewer) {
    summary[verdict].push({title: mine.title});
  } else if (!isSameText || image.canBeTaken) {
    summary.newerThere.push({title: mine.title});
    if (takesNewer) {
      return takeNewer(theirs, mine, image, summary);
    }
  }
  const kept = keepImage(mine, image, summary);
  return image.mendsSome ? {...mine, image: kept} : null;
}

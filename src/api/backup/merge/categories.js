import {nameKey} from '../../../utils/text';
import {arrange} from './tree';
import {compareDates} from './versions';

const placeOf = (parentId, name) => `${parentId}/${nameKey(name)}`;

/**
 * The id here of each of their categories: the one that it is, or that it was
 * once merged with, or else its namesake under the same parent. No two share one.
 */
function findHomes(backedUp, here) {
  const homes = new Map([[null, null]]);
  const unclaimed = new Set(here.map(({id}) => id));
  const owners = new Map(
    here.flatMap(({id, aliases}) => aliases.map(alias => [alias, id])),
  );
  const namesakes = new Map(
    here.map(({id, parentId, name}) => [placeOf(parentId, name), id]),
  );

  function claim({id}, candidates, otherwise) {
    const home = candidates.find(each => unclaimed.has(each)) ?? otherwise;
    if (home && !homes.has(id)) {
      homes.set(id, home);
      unclaimed.delete(home);
    }
  }
  backedUp.forEach(each => claim(each, [each.id]));
  backedUp.forEach(each => claim(each, [owners.get(each.id)]));
  backedUp.forEach(each => claim(each, each.aliases));
  backedUp.forEach(each => {
    const place = placeOf(homes.get(each.parentId), each.name);
    claim(each, [namesakes.get(place)], each.id);
  });
  return {homes, owners};
}

/** Two that were merged by name may each keep their own spelling. */
const isSame = (theirs, mine) =>
  theirs.parentId === mine.parentId &&
  (theirs.id === mine.id
    ? theirs.name === mine.name
    : nameKey(theirs.name) === nameKey(mine.name));

/**
 * The `categories` to write, each with its new `aliases`, and `homes`, which
 * gives the id here for each id in the backup. Adds to the `summary`.
 */
export function mergeCategories(backedUp, here, {summary, takesNewer}) {
  const parentsFirst = [...backedUp].sort(
    (a, b) => a.depth - b.depth || a.sortOrder - b.sortOrder,
  );
  const {homes, owners} = findHomes(parentsFirst, here);
  const byId = new Map(here.map(category => [category.id, category]));
  const note = (list, {name}) =>
    summary[list].push({title: name, isCategory: true});

  const [added, newer, aliases] = [[], [], new Map()];
  for (const category of parentsFirst) {
    const theirs = {...category, parentId: homes.get(category.parentId)};
    const mine = byId.get(homes.get(theirs.id));
    if (!mine) {
      added.push(theirs);
      aliases.set(
        theirs.id,
        theirs.aliases.filter(id => !owners.has(id)),
      );
      continue;
    }
    if (![theirs.id, owners.get(theirs.id)].includes(mine.id)) {
      aliases.set(mine.id, [theirs.id]);
    }
    const verdict = !isSame(theirs, mine) && compareDates(theirs, mine);
    if (verdict === 'newerThere') {
      newer.push({...theirs, id: mine.id});
    } else if (verdict) {
      note(verdict, mine);
    }
  }

  const withNewer = arrange(here, [...newer, ...added]);
  newer.forEach(({id}) =>
    note(
      withNewer.unmovable.has(id) ? 'unmovable' : 'newerThere',
      byId.get(id),
    ),
  );
  summary.categoryCount = added.length;
  const {tree, adjusted} = takesNewer ? withNewer : arrange(here, added);
  adjusted.forEach(each => note('adjusted', each));
  const categories = tree
    .filter(each => each !== byId.get(each.id) || aliases.has(each.id))
    .map(each => ({...each, aliases: aliases.get(each.id) ?? []}));
  return {categories, homes};
}

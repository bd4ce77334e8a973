// Notices that say which images or links were not kept, and why.
import {listOf} from './format';
import {quoted} from './isolate';
import {explain} from './problem';

/** 1, 2, 3, 7 gives "1 to 3" and "7". */
function rangesOf(numbers) {
  const starts = numbers.filter(number => !numbers.includes(number - 1));
  const ends = numbers.filter(number => !numbers.includes(number + 1));
  return starts.flatMap((start, index) =>
    ends[index] - start > 1
      ? `${start} to ${ends[index]}`
      : [...new Set([start, ends[index]])],
  );
}

const groupsOf = (things, keyOf) =>
  [...new Set(things.map(keyOf))].map(key =>
    things.filter(thing => keyOf(thing) === key),
  );

/** A phone gives no names, so there an image is known by its place in the choice. */
export function whichImages(origins) {
  if (origins.every(({name}) => name)) {
    return listOf(origins.map(({name}) => quoted(name)));
  }
  const places = groupsOf(origins, ({total}) => total)
    .filter(([{total}]) => total > 1)
    .map(group => {
      const numbers = [...new Set(group.map(({number}) => number))];
      const ranges = rangesOf(numbers.sort((a, b) => a - b));
      return `${listOf(ranges)} of the ${group[0].total} chosen`;
    });
  const noun = origins.length > 1 ? 'Images' : 'Image';
  return places.length > 0 && `${noun} ${places.join('; ')}`;
}

/** One notice, with a paragraph for each message; or none, if nothing failed. */
function noticesOf(failures, {noun, verb, which}) {
  const count = failures.length;
  const subject = count > 1 ? `${count} ${noun}s were` : `One ${noun} was`;
  const message = groupsOf(failures, failure => failure.message)
    .map(group => [group[0].message, which?.(group)].filter(Boolean).join('\n'))
    .join('\n\n');
  return count > 0 ? [{title: `${subject} not ${verb}`, message}] : [];
}

/** For records that have a `problem`. */
export function notBroughtIn(records) {
  const failuresOf = noun =>
    records
      .filter(({form}) => form === noun)
      .map(({origin = {}, problem}) => ({
        ...origin,
        message: explain(problem),
      }));
  return [
    ...noticesOf(failuresOf('image'), {
      noun: 'image',
      verb: 'imported',
      which: whichImages,
    }),
    ...noticesOf(failuresOf('link'), {noun: 'share', verb: 'added'}),
  ];
}

const nameOf = ({title, origin}) =>
  origin?.name ? `${quoted(title)} from ${quoted(origin.name)}` : quoted(title);

/** For the `{title, origin, message}` of images that "Save the rest" left. */
export const notSaved = failures =>
  noticesOf(failures, {
    noun: 'image',
    verb: 'saved',
    which: group => `Still waiting: ${listOf(group.map(nameOf))}`,
  });

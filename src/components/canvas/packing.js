'worklet';

// A list crosses threads with a native call for each of its numbers, which for a
// long stroke takes several frames. A typed array crosses in one.

/** A copy of plain data, with each list of numbers in it converted. */
function mapNumberLists(data, convert) {
  function copyOf(value) {
    if (typeof value !== 'object' || value === null) {
      return value;
    }
    if (typeof value[0] === 'number') {
      return convert(value);
    }
    if (Array.isArray(value)) {
      return value.map(copyOf);
    }
    const copy = {};
    for (const key in value) {
      copy[key] = copyOf(value[key]);
    }
    return copy;
  }
  return copyOf(data);
}

export const pack = data =>
  mapNumberLists(data, list => new Float64Array(list));

export const unpack = data => mapNumberLists(data, list => Array.from(list));

// A worker has a heap of its own, so an image comes back from it as its pixels.

/** A job's result, with each image in it converted to or from its `pixels`. */
export function mapImages(value, convert) {
  if (value?.readPixels || value?.pixels) {
    return convert(value);
  }
  if (Array.isArray(value)) {
    return value.map(part => mapImages(part, convert));
  }
  if (value?.constructor !== Object) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, part]) => [key, mapImages(part, convert)]),
  );
}

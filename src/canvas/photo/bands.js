import {intersection} from '../geometry/rect';

/**
 * A piece of a page as bands of whole rows, one for each of the `parts` that it
 * shows: {part, top, piece}. Every row is in one band, so no seam can open.
 */
export function bandsOf(piece, parts) {
  const {area, height} = piece;
  const rowAt = y => Math.round(((y - area.y) * height) / area.h);
  return parts
    .map(part => {
      const shown = intersection(area, part.area);
      const top = Math.max(0, rowAt(part.area.y));
      const bottom = Math.min(height, rowAt(part.area.y + part.area.h));
      return {part, top, piece: {...piece, area: shown, height: bottom - top}};
    })
    .filter(band => band.piece.height > 0);
}

'worklet';

import {overlaps} from '../geometry/rect';
import {
  layPiece,
  markStrokes,
  setTip as replaceTip,
  startStroke,
  wipeStroke,
} from './board';

export const startMark = ({board}, fields) => startStroke(board, fields);

export const addPiece = ({board}, mark, piece) => layPiece(board, piece);

export function setTip({board}, pieces) {
  replaceTip(board, pieces);
}

export const clearMark = ({board}, mark) => wipeStroke(board, mark);

export const flagMarks = ({board}, ids, flags) =>
  markStrokes(board, ids, flags);

export const leastWidthOf = ({board}) => board.leastWidth;

export const marksNear = ({board}, rect) =>
  board.shapes
    .filter(({isKept, isUnderEraser}) => isKept && !isUnderEraser)
    .filter(({bounds}) => bounds && overlaps(bounds, rect))
    .map(({stroke, pieces, bounds}) => ({mark: stroke, pieces, bounds}));

export const createInk = () => null;

export function releaseInk() {}

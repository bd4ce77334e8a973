import {types} from 'mobx-state-tree';
import {PEN_COLORS, PENS} from '../utils/pen';

/** `size` is one of the pen's widths, whichever tool this is. */
const Pen = types
  .model('Pen', {color: types.string, size: types.number})
  .actions(self => ({
    chooseColor(color) {
      self.color = color;
    },
    chooseSize(size) {
      self.size = size;
    },
  }));

/** The pen and the highlighter, which carry over from image to image. */
export default types
  .model('Pens', {
    last_used: types.enumeration(Object.keys(PENS)),
    pen: Pen,
    highlighter: Pen,
  })
  .views(self => ({
    /** What the canvas needs to draw with one of them. */
    optionsOf: name => ({
      color: self[name].color,
      width: self[name].size * PENS[name].breadth,
    }),
  }))
  .actions(self => ({
    pickUp(name) {
      self.last_used = name;
    },
  }))
  .create({
    last_used: 'pen',
    pen: {color: PEN_COLORS.red, size: 4},
    highlighter: {color: PEN_COLORS.yellow, size: 8},
  });

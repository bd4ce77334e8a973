import {types} from 'mobx-state-tree';
import {TOOLS} from '../canvas/tools/tools';

/** The tools that make marks. */
const PEN_NAMES = Object.keys(TOOLS).filter(name => TOOLS[name].ink);

/** `size` is one of the pen's widths, for a tool that has a width. */
const Pen = types
  .model('Pen', {color: types.string, size: types.maybe(types.number)})
  .actions(self => ({
    chooseColor(color) {
      self.color = color;
    },
    chooseSize(size) {
      self.size = size;
    },
  }));

const penOf = name => [name, types.optional(Pen, TOOLS[name].ink.initial)];

/** Each such tool's colour and size, which carry over from image to image. */
export default types
  .model('Pens', {
    last_used: types.optional(types.enumeration(PEN_NAMES), PEN_NAMES[0]),
    ...Object.fromEntries(PEN_NAMES.map(penOf)),
  })
  .views(self => ({
    /** What the canvas needs to draw with a tool, if it makes marks. */
    optionsOf(name) {
      const {color, size} = self[name] ?? {};
      return {color, width: size && size * TOOLS[name].ink.widthPerSize};
    },
  }))
  .actions(self => ({
    pickUp(name) {
      if (PEN_NAMES.includes(name)) {
        self.last_used = name;
      }
    },
  }))
  .create();

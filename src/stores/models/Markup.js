import {types} from 'mobx-state-tree';
import Haptics from '../../api/Haptics';
import {fitRatio, RATIOS} from '../../canvas/crop_box';
import * as history from '../../canvas/history';
import {sameRect} from '../../canvas/rect';
import {PEN_COLORS} from '../../utils/pen';

/** The strokes and crop on one image, their history, and the tool in hand. */
const Markup = types
  .model('Markup', {
    /** The whole image, as a rect. */
    bounds: types.frozen(),
    tool: types.optional(types.enumeration(['pen', 'eraser', 'crop']), 'pen'),
    color: PEN_COLORS.red,
    width: 4,
    ratio: types.optional(types.enumeration(Object.keys(RATIOS)), 'free'),
  })
  // Held by reference: no stroke is copied or made observable.
  .volatile(() => ({
    edit: history.BLANK_EDIT,
    next_order: 0,
    /** The crop box, not yet applied, while Crop is the tool. */
    box: null,
    /** The last box set by hand, which each ratio is fitted into. */
    hand_box: null,
  }))
  .views(self => ({
    get strokes() {
      return self.edit.strokes;
    },
    get crop() {
      return self.edit.crop;
    },
    /** The part of the image that would be saved. */
    get frame() {
      return self.crop ?? self.bounds;
    },
    get is_box_changed() {
      return Boolean(self.box) && !sameRect(self.box, self.frame);
    },
    get has_changes() {
      return (
        self.strokes.length > 0 || Boolean(self.crop) || self.is_box_changed
      );
    },
    get can_undo() {
      return self.edit.undoStack.length > 0 || self.is_box_changed;
    },
    get can_redo() {
      return self.edit.redoStack.length > 0 && !self.is_box_changed;
    },
    /** What the canvas shows, and what one finger does on it. */
    get setup() {
      const {tool: name, color, width, box, ratio} = self;
      return name === 'crop'
        ? {frame: self.bounds, tool: {name, box, ratio: RATIOS[ratio]}}
        : {frame: self.frame, tool: {name, color, width}};
    },
  }))
  .extend(self => {
    const inkListeners = new Set();

    function record(change) {
      self.edit = history.record(self.edit, change);
    }

    function applyBox() {
      if (self.is_box_changed) {
        record({crop: sameRect(self.box, self.bounds) ? null : self.box});
      }
    }

    function resetBox() {
      self.box = self.hand_box = self.tool === 'crop' ? self.frame : null;
      self.ratio = 'free';
    }

    function travel(direction) {
      const {edit, step} = direction(self.edit);
      self.edit = edit;
      resetBox();
      inkListeners.forEach(listener => listener(step));
    }

    function erase(ids) {
      const removed = self.strokes.filter(({id}) => ids.includes(id));
      if (removed.length > 0) {
        record({removed});
        Haptics.tap();
      }
    }

    return {
      actions: {
        /** Takes in what a finger has finished doing on the canvas. */
        accept({stroke, erasedIds, box}) {
          if (stroke) {
            record({added: [stroke]});
            self.next_order = stroke.order + 1;
          } else if (erasedIds) {
            erase(erasedIds);
          } else if (self.box) {
            self.box = self.hand_box = box;
          }
        },

        /** Tells of the steps that undo and redo take. Returns how to stop. */
        followHistory(listener) {
          inkListeners.add(listener);
          return () => inkListeners.delete(listener);
        },

        undo() {
          if (self.can_undo) {
            applyBox();
            travel(history.undo);
            Haptics.tap();
          }
        },

        redo() {
          if (self.can_redo) {
            travel(history.redo);
          }
        },

        chooseTool(tool) {
          if (tool !== self.tool) {
            applyBox();
            self.tool = tool;
            resetBox();
          }
        },

        leaveCrop() {
          if (self.tool === 'crop') {
            self.chooseTool('pen');
          }
        },

        chooseRatio(ratio) {
          self.ratio = ratio;
          self.box = fitRatio(self.hand_box, RATIOS[ratio]);
        },

        chooseColor(color) {
          self.color = color;
        },

        chooseWidth(width) {
          self.width = width;
        },
      },
    };
  });

export default Markup;

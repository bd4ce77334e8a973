import {getParent, hasParent, types} from 'mobx-state-tree';
import Haptics from '../../api/Haptics';
import Pixels from '../../api/pixels/Pixels';
import {sameRect} from '../../canvas/geometry/rect';
import {EMPTY_HISTORY, record, redo, undo} from '../../canvas/marks/history';
import Pens from '../Pens';
import CropTool from './CropTool';
import Viewpoint from './Viewpoint';

/** The marks and crop on one image, their history, and the tool in hand. */
const Markup = types
  .model('Markup', {
    /** The whole image, as a rect. */
    bounds: types.frozen(),
    /** Crop sets this tool aside, until Apply or Cancel. */
    tool: types.optional(types.string, () => Pens.last_used),
    is_cropping: false,
    cropping: types.optional(CropTool, {}),
    viewpoint: types.optional(Viewpoint, {}),
  })
  // Held by reference: no mark is copied or made observable.
  .volatile(() => ({
    history: EMPTY_HISTORY,
    /** Above the id of every mark that this image has had. */
    next_id: 0,
    /** Where the canvas looked as Crop opened, unless that was applied. */
    place_before_crop: null,
  }))
  .views(self => ({
    get marks() {
      return self.history.marks;
    },
    get crop() {
      return self.history.crop;
    },
    /** The part of the image that would be saved. */
    get frame() {
      return self.crop ?? self.bounds;
    },
    get has_changes() {
      return Boolean(self.marks.length || self.crop);
    },
    /** What is being saved takes no change. */
    get is_frozen() {
      return hasParent(self) && getParent(self).is_saving;
    },
    get can_undo() {
      return self.history.undoStack.length > 0 && self.takes_steps;
    },
    get can_redo() {
      return self.history.redoStack.length > 0 && self.takes_steps;
    },
    get takes_steps() {
      return !self.is_cropping && !self.is_frozen;
    },
    /** What the canvas shows, and what one finger does on it. */
    get setup() {
      const {tool: name, bounds, frame, place_before_crop: returnTo} = self;
      if (self.is_cropping) {
        return {frame: bounds, tool: {name: 'crop', ...self.cropping.options}};
      }
      return {frame, tool: {name, ...Pens.optionsOf(name)}, returnTo};
    },
  }))
  .actions(self => {
    const inkListeners = new Set();
    const announce = step => inkListeners.forEach(listener => listener(step));

    function travel(direction) {
      const {history, step} = direction(self.history);
      self.history = history;
      announce({...step, mustBeSeen: true});
    }

    /** The canvas shows it already, so one that is refused is taken back there. */
    function takeStep({added = [], removed = []}) {
      if (self.is_frozen) {
        announce({added: removed, removed: added});
      } else {
        self.history = record(self.history, {added, removed});
      }
    }

    function erase(ids) {
      const removed = self.marks.filter(({id}) => ids.has(id));
      if (removed.length > 0) {
        // A redo may have put them back on the canvas while the finger was down.
        announce({added: [], removed});
        takeStep({removed});
        Haptics.tap();
      }
    }

    return {
      /** Takes in what a finger has done on the canvas. */
      accept(action) {
        if (action.mark) {
          takeStep({added: [action.mark]});
          self.next_id = action.mark.id + 1;
        } else if (action.erasedIds) {
          erase(new Set(action.erasedIds));
        } else if (action.tidied) {
          Haptics.tap();
        } else if (self.is_cropping) {
          self.cropping.accept(action);
        }
      },

      /** Tells of the ink that steps add and remove. Returns how to stop. */
      followHistory(listener) {
        inkListeners.add(listener);
        return () => inkListeners.delete(listener);
      },

      openInkPainter: () => Pixels.openInkPainter(),

      undo() {
        if (self.can_undo) {
          travel(undo);
          Haptics.tap();
        }
      },

      redo() {
        if (self.can_redo) {
          travel(redo);
        }
      },

      chooseTool(tool) {
        if (!self.takes_steps) {
          return;
        }
        if (tool === 'crop') {
          self.is_cropping = true;
          self.place_before_crop = self.viewpoint.place;
          self.cropping.open(self);
        } else {
          self.tool = tool;
          Pens.pickUp(tool);
        }
      },

      applyCrop() {
        if (!self.is_cropping) {
          return;
        }
        const {box} = self.cropping;
        if (!sameRect(box, self.frame)) {
          const crop = sameRect(box, self.bounds) ? null : box;
          self.history = record(self.history, {crop});
        }
        self.cropping.rememberFor(self.frame);
        self.place_before_crop = null;
        self.is_cropping = false;
      },

      cancelCrop() {
        self.is_cropping = false;
      },
    };
  });

export default Markup;

import {types} from 'mobx-state-tree';
import Haptics from '../../api/Haptics';
import Pixels from '../../api/pixels/Pixels';
import {EMPTY_HISTORY, record, redo, undo} from '../../canvas/marks/history';
import Pens, {PEN_NAMES} from '../Pens';
import CropTool from './CropTool';
import Viewpoint from './Viewpoint';

const penTool = name => ({
  get options() {
    return Pens.optionsOf(name);
  },
  pickUp: () => Pens.pickUp(name),
});

/** The marks and crop on one image, their history, and the tool in hand. */
const Markup = types
  .model('Markup', {
    /** The whole image, as a rect. */
    bounds: types.frozen(),
    tool: types.optional(types.string, () => Pens.last_used),
    cropping: types.optional(CropTool, {}),
    viewpoint: types.optional(Viewpoint, {}),
  })
  // Held by reference: no mark is copied or made observable.
  .volatile(self => ({
    history: EMPTY_HISTORY,
    /** Above the id of every mark that this image has had. */
    next_id: 0,
    /**
     * The tools that keep state here. Each may have `options` for the canvas, a
     * `frame` to show in place of the crop, a `change` that is not yet a step,
     * and pickUp, putDown and accept.
     */
    tools: {
      ...Object.fromEntries(PEN_NAMES.map(name => [name, penTool(name)])),
      crop: self.cropping,
    },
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
    get in_hand() {
      return self.tools[self.tool] ?? {};
    },
    get has_changes() {
      return Boolean(self.marks.length || self.crop || self.in_hand.change);
    },
    get can_undo() {
      return Boolean(self.history.undoStack.length || self.in_hand.change);
    },
    get can_redo() {
      return self.history.redoStack.length > 0 && !self.in_hand.change;
    },
    /** What the canvas shows, and what one finger does on it. */
    get setup() {
      const {frame = self.frame, options} = self.in_hand;
      return {frame, tool: {name: self.tool, ...options}};
    },
  }))
  .actions(self => {
    const inkListeners = new Set();
    const announce = step => inkListeners.forEach(listener => listener(step));

    function addStep(change) {
      self.history = record(self.history, change);
    }

    function putDown() {
      if (self.in_hand.change) {
        addStep(self.in_hand.change);
      }
      self.in_hand.putDown?.(self);
    }

    function travel(direction) {
      putDown();
      const {history, step} = direction(self.history);
      self.history = history;
      self.in_hand.pickUp?.(self);
      announce({...step, mustBeSeen: true});
    }

    function erase(ids) {
      const removed = self.marks.filter(({id}) => ids.has(id));
      if (removed.length > 0) {
        addStep({removed});
        // A redo may have put them back on the canvas while the finger was down.
        announce({added: [], removed});
        Haptics.tap();
      }
    }

    return {
      /** Takes in what a finger has done on the canvas. */
      accept(action) {
        if (action.mark) {
          addStep({added: [action.mark]});
          self.next_id = Number(action.mark.id) + 1;
        } else if (action.erasedIds) {
          erase(new Set(action.erasedIds));
        } else if (action.tidied) {
          Haptics.tap();
        } else {
          self.in_hand.accept?.(action);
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
        if (tool !== self.tool) {
          putDown();
          self.tool = tool;
          self.in_hand.pickUp?.(self);
        }
      },

      /** Applies what a tool with a view of its own holds, and takes the pen again. */
      finishTool() {
        if (self.in_hand.frame) {
          self.in_hand.confirm();
          self.chooseTool(Pens.last_used);
        }
      },
    };
  });

export default Markup;

import {types} from 'mobx-state-tree';
import {fitRatio, RATIOS} from '../../canvas/crop/box';
import {centreOf, sameRect} from '../../canvas/geometry/rect';

const sameSize = (a, b) => a.w === b.w && a.h === b.h;

/** The crop box and its ratio, from opening Crop until Apply or Cancel. */
const CropTool = types
  .model('CropTool', {
    ratio: types.optional(types.enumeration(Object.keys(RATIOS)), 'free'),
    /** Rises when the box is set here, and not by a finger on the canvas. */
    revision: 0,
    /** Until the box of a ratio is moved or applied, Free goes back to the room. */
    is_only_trying: false,
  })
  .volatile(() => ({
    /** The whole image. */
    frame: null,
    box: null,
    /** The box last sized by hand. Ratios are fitted into it, so they never shrink. */
    room: null,
    middle_in_view: null,
    /** The {ratio, room} of each crop in the history, for when Crop reopens on it. */
    shapes: new WeakMap(),
  }))
  .views(self => ({
    get options() {
      const {box, ratio, revision} = self;
      return {box, ratio: RATIOS[ratio], revision};
    },
    get can_reset() {
      return self.ratio !== 'free' || !sameRect(self.box, self.frame);
    },
  }))
  .actions(self => {
    function setBox(box, ratio) {
      self.box = box;
      self.ratio = ratio;
      self.revision++;
    }

    function setRoom(room) {
      self.room = room;
      self.is_only_trying = true;
    }

    function takeOffer(box) {
      if (!sameRect(box, self.box)) {
        setRoom(box);
        Object.assign(self, {box, ratio: 'free'});
      }
    }

    function takeDragged(box) {
      if (sameSize(box, self.box) && !sameSize(box, self.room)) {
        self.is_only_trying = false;
      } else {
        setRoom(box);
      }
      self.box = box;
    }

    return {
      open({bounds, frame}) {
        const shape = self.shapes.get(frame) ?? {ratio: 'free', room: frame};
        self.frame = bounds;
        self.room = shape.room;
        self.is_only_trying = sameRect(shape.room, frame);
        self.middle_in_view = centreOf(frame);
        setBox(frame, shape.ratio);
      },

      rememberFor(frame) {
        self.shapes.set(frame, {ratio: self.ratio, room: self.room});
      },

      /** What the canvas said before it had the last revision is out of date. */
      accept({box, offer, middleInView, revision}) {
        if (revision !== self.revision) {
          return;
        }
        self.middle_in_view = middleInView ?? self.middle_in_view;
        if (box) {
          takeDragged(box);
        } else if (offer) {
          takeOffer(offer);
        }
      },

      chooseRatio(ratio) {
        if (ratio === self.ratio) {
          return;
        }
        const {room, middle_in_view, frame} = self;
        const free = self.is_only_trying ? room : self.box;
        const shape = RATIOS[ratio];
        setBox(
          shape ? fitRatio(room, shape, middle_in_view, frame) : free,
          ratio,
        );
      },

      reset() {
        setRoom(self.frame);
        setBox(self.frame, 'free');
      },
    };
  });

export default CropTool;

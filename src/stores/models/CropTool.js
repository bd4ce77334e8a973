import {types} from 'mobx-state-tree';
import {fitRatio, RATIOS} from '../../canvas/crop/box';
import {centreOf, sameRect} from '../../canvas/geometry/rect';

const sameSize = (a, b) => a.w === b.w && a.h === b.h;

/** The crop box and its ratio, from opening Crop until the box is applied. */
const CropTool = types
  .model('CropTool', {
    ratio: types.optional(types.enumeration(Object.keys(RATIOS)), 'free'),
    /** Rises when the box is set here, and not by a finger on the canvas. */
    revision: 0,
  })
  .volatile(() => ({
    /** The whole image, and the part of it that is kept so far. */
    frame: null,
    kept: null,
    box: null,
    is_offer: false,
  }))
  .views(self => ({
    get options() {
      const {box: subject, ratio, revision} = self;
      return {subject, ratio: RATIOS[ratio], revision};
    },
    /** The step that the box would make, if it differs from what is kept. */
    get change() {
      const {box, frame, kept} = self;
      return sameRect(box, kept)
        ? null
        : {crop: sameRect(box, frame) ? null : box};
    },
    get can_reset() {
      return self.ratio !== 'free' || !sameRect(self.box, self.frame);
    },
  }))
  .actions(self => {
    // The {ratio, room} of each crop in the history, for when Crop reopens on it.
    const shapes = new WeakMap();
    // The box last sized by hand. Ratios are fitted into it, so they never shrink.
    let room;
    // Until the box of a ratio is moved or applied, Free goes back to the room.
    let isOnlyTrying;
    let middleInView;

    function place(box, ratio) {
      self.box = box;
      self.ratio = ratio;
      self.revision++;
    }

    return {
      pickUp({bounds, frame}) {
        const shape = shapes.get(frame) ?? {ratio: 'free', room: frame};
        self.frame = bounds;
        self.kept = frame;
        room = shape.room;
        isOnlyTrying = sameRect(room, frame);
        middleInView = centreOf(frame);
        place(frame, shape.ratio);
      },

      putDown({frame}) {
        shapes.set(frame, {ratio: self.ratio, room});
      },

      accept({box, revision, ...report}) {
        middleInView = report.middleInView ?? middleInView;
        if (revision === self.revision) {
          isOnlyTrying = !sameSize(box, self.box) || sameSize(box, room);
          room = isOnlyTrying ? box : room;
          self.box = box;
        }
      },

      chooseRatio(ratio) {
        if (ratio === self.ratio) {
          return;
        }
        const free = isOnlyTrying ? room : self.box;
        const shape = RATIOS[ratio];
        place(
          shape ? fitRatio(room, shape, middleInView, self.frame) : free,
          ratio,
        );
      },

      confirm() {
        self.is_offer = false;
      },

      reset() {
        room = self.frame;
        isOnlyTrying = true;
        place(self.frame, 'free');
      },
    };
  });

export default CropTool;

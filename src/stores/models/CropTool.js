import {types} from 'mobx-state-tree';
import {fitRatio, RATIOS} from '../../canvas/crop_box';
import {centreOf, sameRect} from '../../canvas/rect';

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
    // The size last set by hand. Ratios are fitted into it, so they never shrink.
    let room;
    // The box that Free goes back to, while ratios are only being tried.
    let untried;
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
        untried = null;
        middleInView = centreOf(frame);
        place(frame, shape.ratio);
      },

      putDown({frame}) {
        shapes.set(frame, {ratio: self.ratio, room});
      },

      accept({box, revision, ...report}) {
        middleInView = report.middleInView ?? middleInView;
        if (revision === self.revision) {
          const wasResized = box.w !== self.box.w || box.h !== self.box.h;
          room = wasResized ? box : room;
          untried = null;
          self.box = box;
        }
      },

      chooseRatio(ratio) {
        if (ratio === self.ratio) {
          return;
        }
        untried = untried ?? self.box;
        place(
          RATIOS[ratio]
            ? fitRatio(room, RATIOS[ratio], middleInView, self.frame)
            : untried,
          ratio,
        );
      },

      reset() {
        room = self.frame;
        untried = null;
        place(self.frame, 'free');
      },
    };
  });

export default CropTool;

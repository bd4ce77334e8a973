import {types} from 'mobx-state-tree';

/** Where a canvas is looking, as a place: see canvas/geometry/place.js. */
const Viewpoint = types
  .model('Viewpoint', {
    /** Where the canvas opens, and then where it last came to rest. */
    place: types.frozen(null),
    /** Rises when the place is set here, and not by fingers on the canvas. */
    revision: 0,
  })
  .views(self => ({
    /** The multiple of 1×, to two digits. */
    get zoom() {
      return Number((self.place?.zoom ?? 1).toPrecision(2));
    },
  }))
  .actions(self => ({
    accept(place) {
      self.place = place;
    },

    goTo(place) {
      self.place = place;
      self.revision++;
    },

    resetZoom: () => self.goTo({...self.place, zoom: 1}),
  }));

export default Viewpoint;

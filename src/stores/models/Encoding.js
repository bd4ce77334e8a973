import {flow, types} from 'mobx-state-tree';
import {sameRect} from '../../canvas/geometry/rect';
import {unlessCancelled} from '../../utils/cancelling';
import {explain} from '../../utils/problem';
import Settings from '../Settings';

const isSameEdit = (a, b) =>
  sameRect(a.frame, b.frame) &&
  ['strokes', 'quality', 'isInParts'].every(key => a[key] === b[key]);

/** An edit on its way to files. It starts as the Save sheet opens, while the user types. */
const Encoding = types
  .model('Encoding', {wants_parts: true})
  .volatile(() => ({
    source: null,
    /** The frozen edit: see api/pixels/encode_edit.js. */
    edit: null,
    /** What `source.encode` gave, and what stops it. */
    work: null,
    controller: null,
    preview_uri: null,
    /** The rects of the files, once the cuts are found. */
    parts: null,
    parts_done: 0,
    is_awaited: false,
    failure: null,
  }))
  .views(self => ({
    get part_count() {
      return self.source?.countParts(self.edit) ?? 1;
    },
    /** How many parts there could be: 1 for all but a long page. */
    get parts_on_offer() {
      return self.source.countParts({...self.edit, isInParts: true});
    },
    get progress() {
      return self.is_awaited && self.part_count > 1
        ? {
            done: Math.min(self.parts_done, self.part_count - 1),
            total: self.part_count,
          }
        : null;
    },
  }))
  .actions(self => ({
    /** Freezes the edit and encodes it, unless that is already under way. */
    start(source, {strokes, frame}) {
      const quality = Settings.webpQuality;
      const edit = {strokes, frame, quality, isInParts: self.wants_parts};
      if (self.work && source === self.source && isSameEdit(edit, self.edit)) {
        return;
      }
      self.stop();
      const controller = new AbortController();
      const {signal} = controller;
      const report = news => signal.aborted || self.update(news);
      const work = source.encode(edit, {
        signal,
        onPreview: uri => report({preview_uri: uri}),
        onCuts: parts => report({parts}),
        onPart: count => report({parts_done: count}),
      });
      work.image.catch(error => report({work: null, failure: explain(error)}));
      self.update({source, edit, work, controller, failure: null});
      self.update({preview_uri: null, parts: null, parts_done: 0});
    },

    chooseParts(wantsParts) {
      const {preview_uri} = self;
      self.wants_parts = wantsParts;
      self.start(self.source, self.edit);
      self.preview_uri = preview_uri;
    },

    /** Resolves to the image for the repository, or to nothing if the stored one stands. */
    finish: flow(function* (signal) {
      const {isUnchanged, image} = self.work;
      self.is_awaited = true;
      try {
        return isUnchanged ? undefined : yield unlessCancelled(image, signal);
      } finally {
        self.is_awaited = false;
      }
    }),

    stop() {
      self.controller?.abort();
      self.work = null;
    },

    update(news) {
      Object.assign(self, news);
    },
  }));

export default Encoding;

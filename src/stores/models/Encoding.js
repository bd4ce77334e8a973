import {flow, types} from 'mobx-state-tree';
import {sameRect} from '../../canvas/geometry/rect';
import {unlessCancelled} from '../../utils/cancelling';
import {explain} from '../../utils/problem';
import Settings from '../Settings';

const isSameOutput = (a, b) =>
  sameRect(a.frame, b.frame) &&
  ['marks', 'quality', 'isInParts'].every(key => a[key] === b[key]);

/** The marks and crop on their way to files. It starts as the Save sheet opens, while the user types. */
const Encoding = types
  .model('Encoding', {wants_parts: true})
  .volatile(() => ({
    source: null,
    /** What is being saved: see api/pixels/encode_output.js. */
    output: null,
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
      return self.source?.countParts(self.output) ?? 1;
    },
    /** How many parts there could be: 1 for all but a long page. */
    get parts_on_offer() {
      return self.source.countParts({...self.output, isInParts: true});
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
    /** Freezes the markup as an output and encodes that, unless that is already under way. */
    start(source, {marks, frame}) {
      const quality = Settings.webpQuality;
      const output = {marks, frame, quality, isInParts: self.wants_parts};
      if (
        self.work &&
        source === self.source &&
        isSameOutput(output, self.output)
      ) {
        return;
      }
      self.stop();
      const controller = new AbortController();
      const {signal} = controller;
      const report = news => signal.aborted || self.update(news);
      const work = source.encode(output, {
        signal,
        onPreview: uri => report({preview_uri: uri}),
        onCuts: parts => report({parts}),
        onPart: count => report({parts_done: count}),
      });
      work.image.catch(error => report({work: null, failure: explain(error)}));
      self.update({source, output, work, controller, failure: null});
      self.update({preview_uri: null, parts: null, parts_done: 0});
    },

    chooseParts(wantsParts) {
      const {preview_uri} = self;
      self.wants_parts = wantsParts;
      self.start(self.source, self.output);
      self.preview_uri = preview_uri;
    },

    /**
     * Resolves to the image for the repository, or to nothing if the stored one
     * stands, since every encode dulls the ink.
     */
    finish: flow(function* (signal, isForCopy) {
      const {isUnchanged, image} = self.work;
      self.is_awaited = true;
      try {
        return isUnchanged && !isForCopy
          ? undefined
          : yield unlessCancelled(image, signal);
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

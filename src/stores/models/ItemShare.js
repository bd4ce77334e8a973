import {flow, types} from 'mobx-state-tree';
import Sharing from '../../api/sharing/Sharing';

/** Shares one item at a time. */
const ItemShare = types
  .model('ItemShare')
  .volatile(() => ({
    /** The AbortController of the copies that are being made. */
    preparation: null,
  }))
  .views(self => ({
    get is_preparing() {
      return self.preparation !== null;
    },
  }))
  .actions(self => ({
    start: flow(function* (item) {
      if (self.is_preparing) {
        return;
      }
      self.preparation = new AbortController();
      const {signal} = self.preparation;
      let contents;
      try {
        contents = yield Sharing.prepare(item, signal);
      } finally {
        if (!signal.aborted) {
          self.preparation = null;
        }
      }
      if (!signal.aborted) {
        yield Sharing.offer(contents);
      }
    }),

    cancel() {
      self.preparation?.abort();
      self.preparation = null;
    },
  }));

export default ItemShare;

import {getParent, types} from 'mobx-state-tree';
import Encoding from './Encoding';

/** An edit session's encoding. */
const Output = types
  .model('Output', {encoding: types.optional(Encoding, {}), part_count: 1})
  .volatile(self => ({job: {imageAt: () => self.encoding.finish()}}))
  .actions(self => ({
    prepare() {
      const session = getParent(self);
      session.markup.finishTool();
      self.encoding.start(session.source, session.markup);
      return session.is_stored_as_it_is ? null : self.job;
    },
  }));

export default Output;

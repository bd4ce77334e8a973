import {types} from 'mobx-state-tree';
import {draftSnapshot, startingCategory} from './draft_snapshot';
import ItemEdit from './ItemEdit';
import EditSession from './EditSession';

/** A waiting edit, from a record and the stored `item` that it names, if any. */
export function createEdit(record) {
  const {id, form, item, focus, file, origin, isLent, marked} = record;
  return (form === 'image' ? EditSession : ItemEdit).create({
    id,
    form,
    item,
    focus,
    original: file && {file, origin, isLent},
    has_lost_marks: Boolean(marked),
    draft: draftSnapshot(record),
  });
}

/** The edits that arrived, or were resumed, and are opened one after another. */
const EditQueue = types
  .model('EditQueue', {
    /** How many new images have left since there were none. */
    done_count: 0,
  })
  .volatile(() => ({
    /** In order. The first may be open. */
    edits: [],
  }))
  .views(self => ({
    get waiting() {
      return self.edits.filter(({state}) => state === 'waiting');
    },
    get images() {
      return self.edits.filter(({original}) => original);
    },
    get waiting_images() {
      return self.waiting.filter(({original}) => original);
    },
  }))
  .actions(self => ({
    add(records) {
      self.edits = [...self.edits, ...records.map(createEdit)];
    },

    remove(edit) {
      const wasFirst = edit === self.images[0];
      self.edits = self.edits.filter(other => other !== edit);
      self.done_count =
        self.images.length > 0 ? self.done_count + Number(wasFirst) : 0;
    },

    discard(edits) {
      for (const edit of edits) {
        edit.close('discarded');
        self.remove(edit);
      }
    },

    /** New items that started in the category of a `saved` one go on from there. */
    followCategory(saved) {
      for (const {item, draft} of self.waiting) {
        if (!item && draft.initial.category === saved.draft.initial.category) {
          draft.startWith({category: startingCategory()});
        }
      }
    },
  }));

export default EditQueue;

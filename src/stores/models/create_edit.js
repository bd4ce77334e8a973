import Edit from './Edit';
import EditSession from './EditSession';
import {draftSnapshot} from './draft_snapshot';

/** A waiting edit, from a record and the stored `item` that it names, if any. */
export function createEdit(record) {
  const {id, form, item, focus, file, origin, isLent} = record;
  return (form === 'image' ? EditSession : Edit).create({
    id,
    form,
    item,
    focus,
    original: file && {file, origin, isLent},
    draft: draftSnapshot(record),
  });
}

// What a form starts with.
import {formatMoment} from '../../utils/format';
import Archive from '../Archive';
import Categories from '../Categories';
import Settings from '../Settings';

export const fieldsOf = ({link, title, categoryId, note}) => ({
  url: link?.url ?? '',
  title,
  category: categoryId,
  note,
});

/** A new item's category: the first of these that exists. */
export const startingCategory = kept =>
  [
    kept,
    Settings.defaultCategoryId,
    Archive.category_id,
    Categories.recent_ids[0],
  ].find(Categories.find) ?? null;

const initialFields = ({form, item, category, initial}) =>
  fieldsOf(
    item ?? {
      title:
        form === 'image' ? (initial?.title ?? formatMoment(Date.now())) : '',
      categoryId: startingCategory(category),
      note: '',
    },
  );

/**
 * A record's typed fields, less those that were deleted or saved since. What was
 * typed before a save must not replace it unseen.
 */
export function unsavedFields(record) {
  const now = initialFields(record);
  const then = (record.item && record.initial) ?? now;
  const isUnsaved = ([field, value]) =>
    then[field] === now[field] &&
    (field === 'title' ? value.trim() : value) !== now[field] &&
    (field !== 'category' || Categories.find(value));
  return Object.fromEntries(
    Object.entries(record.typed ?? {}).filter(isUnsaved),
  );
}

/** The snapshot of an `ItemDraft`, from a record and its stored `item`, if any. */
export function draftSnapshot(record) {
  const {form, item} = record;
  const initial = initialFields(record);
  return {
    item_id: item?.id,
    type: item?.type ?? form,
    initial,
    ...initial,
    ...unsavedFields(record),
  };
}

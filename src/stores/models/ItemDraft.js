import {flow, types} from 'mobx-state-tree';
import Repository from '../../api/archive/Repository';
import {formatMoment} from '../../utils/format';
import {checkItem} from '../../utils/item_rules';
import {parseLink} from '../../utils/links';
import {explain} from '../../utils/problem';
import Archive from '../Archive';
import Categories from '../Categories';
import Settings from '../Settings';

const FIELDS = ['url', 'title', 'category', 'note'];

/** The starting snapshot of a draft: of `item`, or else of a new one. */
export function draftSnapshot({type, item}) {
  const startingCategory =
    Categories.find(Settings.defaultCategoryId)?.id ?? Archive.category_id;
  const values = {
    url: item?.link?.url ?? '',
    title: item?.title ?? (type === 'image' ? formatMoment(Date.now()) : ''),
    category: item?.categoryId ?? startingCategory,
    note: item?.note ?? '',
  };
  return {
    item_id: item?.id,
    type,
    ...values,
    initial: values,
    is_title_suggested: !item,
  };
}

function domainOf(url) {
  try {
    return parseLink(url).domain;
  } catch {
    return '';
  }
}

/** What is typed into an item's form, until it is stored. */
const ItemDraft = types
  .model('ItemDraft', {
    item_id: types.maybe(types.string),
    type: types.enumeration(['image', 'link']),
    url: types.string,
    title: types.string,
    category: types.maybeNull(types.string),
    note: types.string,
    initial: types.frozen(),
    is_title_suggested: types.boolean,
  })
  .volatile(() => ({
    /** Messages by field. */
    errors: {},
    /** Why the last save failed, when no field is at fault. */
    failure: null,
    /** The saved link that stopped the last save. */
    duplicate: null,
    is_saving: false,
    is_saved: false,
  }))
  .views(self => ({
    get has_changes() {
      return (
        !self.is_saved &&
        FIELDS.some(field => self[field] !== self.initial[field])
      );
    },

    get first_invalid_field() {
      return FIELDS.find(field => self.errors[field]);
    },

    get values() {
      const {item_id: id, type, title, note, category: categoryId} = self;
      const url = type === 'link' ? self.url : undefined;
      return {id, type, title, note, categoryId, url};
    },
  }))
  .actions(self => {
    function set(field, value) {
      self[field] = value;
      self.errors = {...self.errors, [field]: undefined};
    }

    return {
      change(field, value) {
        set(field, value);
        if (field === 'title') {
          self.is_title_suggested = false;
        } else if (field === 'url' && self.is_title_suggested) {
          set('title', domainOf(value));
        }
      },

      /**
       * Resolves to the stored item, or to null with `errors`, `failure` or
       * `duplicate` set. Archive then shows the item, unless `keepView` is set.
       */
      save: flow(function* ({getImage, allowDuplicate, keepView} = {}) {
        if (self.is_saving || self.is_saved) {
          return null;
        }
        self.failure = null;
        self.duplicate = null;
        self.errors = checkItem(self.values);
        if (self.first_invalid_field) {
          return null;
        }

        self.is_saving = true;
        try {
          if (self.url !== self.initial.url && !allowDuplicate) {
            self.duplicate = yield Repository.findDuplicate(self.url, {
              exceptId: self.item_id,
            });
            if (self.duplicate) {
              return null;
            }
          }
          const image = getImage && (yield Promise.resolve(getImage()));
          const item = yield Repository.saveItem({...self.values, image});
          yield keepView ? Archive.refresh() : Archive.reveal(item);
          self.is_saved = true;
          return item;
        } catch (error) {
          if (FIELDS.includes(error.field)) {
            self.errors = {[error.field]: error.message};
          } else {
            self.failure = explain(error);
          }
          return null;
        } finally {
          self.is_saving = false;
        }
      }),
    };
  });

export default ItemDraft;

import {flow, types} from 'mobx-state-tree';
import Repository from '../../api/archive/Repository';
import {formatMoment} from '../../utils/format';
import {checkItem, suggestTitle} from '../../utils/item_rules';
import {describeLink, MAX_PASTE_LENGTH, readLink} from '../../utils/links';
import {explain} from '../../utils/problem';
import Archive from '../Archive';
import Categories from '../Categories';
import Settings from '../Settings';

const FIELDS = ['url', 'title', 'category', 'note'];

const fieldsOf = ({link, title, categoryId, note}) => ({
  url: link?.url ?? '',
  title,
  category: categoryId,
  note,
});

const newItem = type => ({
  title: type === 'image' ? formatMoment(Date.now()) : '',
  categoryId:
    [
      Settings.defaultCategoryId,
      Archive.category_id,
      Categories.newest_item_in,
    ].find(Categories.find) ?? null,
  note: '',
});

const hasSuggestedTitle = ({link, title}) =>
  Boolean(link) && [suggestTitle(link), link.domain].includes(title);

/** The starting snapshot of a draft: of `item`, or else of a new one. */
export function draftSnapshot({type, item}) {
  const fields = fieldsOf(item ?? newItem(type));
  return {
    item_id: item?.id,
    type,
    ...fields,
    initial: fields,
    is_title_suggested: !item || hasSuggestedTitle(item),
  };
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
    /** `{field}`, the first at fault. It is new each time that one is refused. */
    refusal: null,
    /** Why the last save failed, when no field is at fault. */
    failure: null,
    /** The saved links that stopped the last save. */
    duplicates: [],
    is_saving: false,
    is_saved: false,
  }))
  .views(self => ({
    isChanged: field => self[field] !== self.initial[field],

    get has_changes() {
      return !self.is_saved && FIELDS.some(self.isChanged);
    },

    /** The address on show, if it is one. A stored one stands under any rules. */
    get link() {
      return self.url && !self.isChanged('url')
        ? describeLink(self.url)
        : readLink(self.url).link;
    },

    /** Of a stored item, only what changed: another form may have saved the rest. */
    get values() {
      const given = field =>
        !self.item_id || self.isChanged(field) ? self[field] : undefined;
      return {
        id: self.item_id,
        type: self.type,
        url: self.type === 'link' ? given('url') : undefined,
        title: given('title'),
        categoryId: given('category'),
        note: given('note'),
      };
    },
  }))
  .actions(self => {
    function set(field, value) {
      self[field] = value;
      self.errors = {...self.errors, [field]: undefined};
    }

    function refuse(errors) {
      const field = FIELDS.find(each => errors[each]);
      self.errors = errors;
      self.refusal = field ? {field} : null;
    }

    function followUrl() {
      if (self.is_title_suggested || !self.title) {
        const link = self.isChanged('url') && self.link;
        set('title', link ? suggestTitle(link) : self.initial.title);
        self.is_title_suggested = true;
      }
      // The field has kept only the start of such text, which must be said.
      if (self.url.length > MAX_PASTE_LENGTH) {
        self.checkUrl();
      }
    }

    function* findDuplicates() {
      const {id, url} = self.values;
      return url ? yield Repository.findDuplicates(url, {exceptId: id}) : [];
    }

    return {
      change(field, value) {
        set(field, value);
        if (field === 'title') {
          self.is_title_suggested = false;
        } else if (field === 'url') {
          followUrl();
        }
      },

      /** Leaves the address alone in its field, without the words pasted with it. */
      tidyUrl() {
        if (self.link?.words) {
          self.url = self.link.url;
        }
      },

      /** Shows what has been stored elsewhere since, in the fields not typed in. */
      catchUp(item) {
        const stored = fieldsOf(item);
        const isTitleTyped =
          self.isChanged('title') && !self.is_title_suggested;
        if (!isTitleTyped && stored.title !== self.initial.title) {
          self.title = stored.title;
          self.is_title_suggested = hasSuggestedTitle(item);
        }
        for (const field of FIELDS.filter(each => !self.isChanged(each))) {
          self[field] = stored[field];
        }
        self.initial = stored;
      },

      /** The address on show, or null with its refusal in `errors`. */
      checkUrl() {
        refuse({url: checkItem(self.values).url});
        return self.link?.url ?? null;
      },

      /**
       * Resolves to what `write(values)` stored, an item or a page's parts, or to
       * null with `errors`, `failure` or `duplicates` set. Archive then shows
       * it, or with `keepView` stays where it is.
       */
      save: flow(function* ({
        write = Repository.saveItem,
        partCount,
        allowDuplicate,
        keepView,
      } = {}) {
        if (self.is_saving || self.is_saved) {
          return null;
        }
        self.failure = null;
        self.duplicates = [];
        refuse(checkItem(self.values, {partCount}));
        if (self.refusal) {
          return null;
        }

        self.is_saving = true;
        try {
          self.duplicates = allowDuplicate ? [] : yield* findDuplicates();
          if (self.duplicates.length > 0) {
            return null;
          }
          const stored = yield write(self.values);
          yield keepView
            ? Archive.itemChanged(stored)
            : Archive.reveal(...[stored].flat());
          self.is_saved = true;
          return stored;
        } catch (error) {
          if (FIELDS.includes(error.field)) {
            refuse({[error.field]: error.message});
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

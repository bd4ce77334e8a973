import {flow, types} from 'mobx-state-tree';
import {checkItem} from '../../utils/item_rules';
import {describeLink, MAX_PASTE_LENGTH, readLink} from '../../utils/links';
import {
  hasAddressTitle,
  withAddressAlone,
  withUrlText,
} from '../../utils/message';
import {explain} from '../../utils/problem';
import Archive from '../Archive';
import {fieldsOf} from './draft_snapshot';

const FIELDS = ['url', 'title', 'category', 'note'];

/** What is typed into an item's form, and why it was not stored. */
const ItemDraft = types
  .model('ItemDraft', {
    item_id: types.maybe(types.string),
    type: types.enumeration(['image', 'link']),
    url: types.string,
    title: types.string,
    category: types.maybeNull(types.string),
    note: types.string,
    initial: types.frozen(),
    /** What the last message put in the title and the note. */
    pasted: types.frozen(),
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
    /** When each address was last opened from this form. */
    opened_at: {},
  }))
  .views(self => {
    const valuesOf = ({url, title, category, note}) => ({
      type: self.type,
      url: self.type === 'link' ? url : undefined,
      title,
      categoryId: category,
      note,
      lastOpenedAt: self.last_opened_at,
    });

    return {
      isChanged: field => self[field] !== self.initial[field],

      /** The fields that were changed, and what of a new link's was `pasted`. */
      get typed() {
        const fields = FIELDS.filter(self.isChanged);
        if (self.pasted && !self.item_id) {
          fields.push('pasted');
        }
        return Object.fromEntries(fields.map(field => [field, self[field]]));
      },
      get has_changes() {
        return FIELDS.some(self.isChanged);
      },
      /** The app made the title, so typing may replace it. */
      get is_title_suggested() {
        return self.type === 'link'
          ? hasAddressTitle(self)
          : !self.item_id && !self.isChanged('title');
      },
      /** The address on show, if it is one. A stored one stands under any rules. */
      get link() {
        return self.url && !self.isChanged('url')
          ? describeLink(self.url)
          : readLink(self.url).link;
      },
      get last_opened_at() {
        return self.opened_at[self.link?.url];
      },
      /** What a new item is made of. */
      get all_values() {
        return valuesOf(self);
      },
      /** Of a stored item, only what changed: another form may have saved the rest. */
      get values() {
        return self.item_id
          ? {id: self.item_id, ...valuesOf(self.typed)}
          : self.all_values;
      },
    };
  })
  .actions(self => {
    function set(fields) {
      for (const field of FIELDS) {
        if (field in fields && fields[field] !== self[field]) {
          self[field] = fields[field];
          self.errors = {...self.errors, [field]: undefined};
        }
      }
    }

    function refuse(errors) {
      const field = FIELDS.find(each => errors[each]);
      self.errors = errors;
      self.refusal = field ? {field} : null;
    }

    const checkUrl = () => refuse({url: checkItem(self.values).url});

    function changeUrl(text) {
      const fields = withUrlText(self, text);
      set(fields);
      self.pasted = fields.pasted;
      if (!self.isChanged('url') && self.is_title_suggested) {
        set({title: self.initial.title});
      }
      // The field has kept only the start of such text, which must be said.
      if (self.url.length > MAX_PASTE_LENGTH) {
        checkUrl();
      }
    }

    return {
      change: (field, value) =>
        field === 'url' ? changeUrl(value) : set({[field]: value}),

      /** Moves the words that were typed around the address out of its field. */
      tidyUrl() {
        if (self.isChanged('url')) {
          set(withAddressAlone(self));
        }
      },

      /** Changes what the form starts with. Fields that were typed in stay. */
      startWith(fields) {
        const {typed} = self;
        self.initial = {...self.initial, ...fields};
        set({...fields, ...typed});
      },

      /** Shows what another form has stored since. */
      catchUp(item) {
        if (item.title !== self.initial.title && self.is_title_suggested) {
          self.title = self.initial.title;
        }
        self.startWith(fieldsOf(item));
      },

      /** Opens the address on show, or puts its refusal in `errors`. */
      openLink: flow(function* (item) {
        self.tidyUrl();
        checkUrl();
        const url = self.link?.url;
        if (url) {
          yield Archive.openLink(item, url);
          self.opened_at = {...self.opened_at, [url]: Date.now()};
        }
      }),

      /** Whether the fields can be saved. If not, `errors` says why. */
      check() {
        self.tidyUrl();
        self.failure = null;
        self.duplicates = [];
        refuse(checkItem(self.values));
        return !self.refusal;
      },

      showDuplicates(items) {
        self.duplicates = items;
      },

      showFailure(error) {
        if (FIELDS.includes(error.field)) {
          refuse({[error.field]: error.message});
        } else if (error.kind !== 'cancelled') {
          self.failure = explain(error);
        }
      },
    };
  });

export default ItemDraft;

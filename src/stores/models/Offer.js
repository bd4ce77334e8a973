import {flow, types} from 'mobx-state-tree';
import Repository from '../../api/archive/Repository';
import Intake from '../../api/intake/Intake';
import {lostOnTheWay} from '../../utils/import_problems';
import {failureOf} from '../../utils/open_failure';
import {fieldsOf, unsavedFields} from './draft_snapshot';

/** The record with its stored item, or null once it has nothing left to save or tell. */
async function bringUpToDate(record) {
  const {id, itemId} = record;
  // A kill can come between a save and the removal of its record.
  if (await Repository.getItem(id)) {
    return null;
  }
  if (!itemId) {
    return record;
  }
  const item = await Repository.getItem(itemId);
  if (!item) {
    return null;
  }
  const typed = unsavedFields({...record, item});
  const marked =
    record.marked === item.image?.thumbPath ? record.marked : undefined;
  return marked || Object.keys(typed).length > 0
    ? {...record, item, typed, marked, initial: fieldsOf(item)}
    : null;
}

/** Why a new image can never be opened, if that shows without decoding it. */
async function problemOf({form, item, file}) {
  if (!file) {
    return form === 'image' && !item ? lostOnTheWay() : null;
  }
  return Intake.check(file).then(
    () => null,
    problem => (failureOf(problem).isRetryable ? null : problem),
  );
}

/**
 * The records of edits that a kill or a failure cut off. One of them may have
 * been the cause, so none opens until the user asks.
 */
const Offer = types
  .model('Offer')
  .volatile(() => ({records: []}))
  .actions(self => ({
    /** Takes in what earlier runs left. Resolves to those that have a `problem`. */
    restore: flow(function* () {
      const [whole, lost] = [[], []];
      for (const left of yield Intake.restore()) {
        const record = yield bringUpToDate(left);
        const problem = record && (yield problemOf(record));
        if (record && !problem) {
          whole.push(record);
        } else {
          lost.push({...left, problem});
        }
      }
      self.records = [...self.records, ...whole];
      whole.filter(({item}) => item).forEach(Intake.keep);
      self.discard(lost);
      return lost.filter(({problem}) => problem);
    }),

    /** After items change: text that was deleted or replaced goes from here too. */
    refresh: flow(function* () {
      for (const old of self.records.filter(({itemId}) => itemId)) {
        const record = yield bringUpToDate(old).catch(() => old);
        const index = self.records.findIndex(({id}) => id === old.id);
        if (index >= 0 && record) {
          self.records = self.records.map((each, at) =>
            at === index ? record : each,
          );
          Intake.keep(record);
        } else if (index >= 0) {
          self.discard([old]);
        }
      }
    }),

    add(record) {
      self.records = [record, ...self.records];
    },

    /** A second edit of one item stays, until it is known what the first saves. */
    takeAll() {
      const {records} = self;
      const isFirst = ({itemId}, index) =>
        !itemId || records.findIndex(each => each.itemId === itemId) === index;
      self.records = records.filter((record, index) => !isFirst(record, index));
      return records.filter(isFirst);
    },

    discard(records) {
      const ids = records.map(({id}) => id);
      self.records = self.records.filter(({id}) => !ids.includes(id));
      records.forEach(Intake.discard);
    },
  }));

export default Offer;

// Hands an item to the system's share sheet. The app itself sends nothing.
import {Problem} from '../../utils/problem';
import ShareSheet from './ShareSheet';
import {makeCopies, sweep} from './copies';

export default {
  /** Resolves to what `offer` takes, or to null once the signal is aborted. */
  prepare: async (item, signal) =>
    item.link
      ? {url: item.link.url, title: item.title}
      : makeCopies(item, signal),

  /** May never settle, and does not tell whether the user went through with it. */
  offer: contents =>
    ShareSheet.open(contents).catch(cause => {
      throw new Problem(
        'refused',
        `The system could not share it: ${cause.message}`,
        {cause},
      );
    }),

  sweep,
};

import {types} from 'mobx-state-tree';

const STAGES = ['packing', 'saving', 'reading', 'asking', 'restoring'];

/** One backup or restore: how far it is, what it asks, and a way to stop it. */
export default types
  .model('BackupJob', {
    stage: types.enumeration(STAGES),
    percent: 0,
    is_cancelled: false,
    /** Which of a restore's lists are added. */
    choice: types.frozen({absent: true, later: true, earlier: false}),
  })
  .volatile(() => ({
    controller: new AbortController(),
    /** What a restore would do, and the function that takes the answer. */
    offer: null,
    answer: null,
  }))
  .actions(self => ({
    /** The result of `work(watcher)`, or null if it is cancelled. */
    watch: work =>
      work({
        signal: self.controller.signal,
        onProgress: self.advance,
        confirm: self.ask,
      }).catch(problem => {
        if (problem.kind === 'cancelled') {
          return null;
        }
        throw problem;
      }),

    /** Within a stage, it never goes back. */
    advance(stage, share) {
      const least = stage === self.stage ? self.percent : 0;
      self.stage = stage;
      self.percent = Math.max(least, Math.floor(share * 100));
    },

    ask(offer) {
      if (self.is_cancelled) {
        return null;
      }
      self.stage = 'asking';
      self.offer = offer;
      return new Promise(resolve => {
        self.answer = resolve;
      });
    },

    choose(changes) {
      self.choice = {...self.choice, ...changes};
    },

    confirm: () => self.answer(self.choice),

    cancel() {
      self.is_cancelled = true;
      self.controller.abort();
      self.answer?.(null);
    },
  }));

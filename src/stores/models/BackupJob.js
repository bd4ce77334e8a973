import {types} from 'mobx-state-tree';

const STAGES = ['packing', 'saving', 'reading', 'asking', 'adding'];

/** One backup or restore: how far it is, what it asks, and a way to stop it. */
export default types
  .model('BackupJob', {
    stage: types.enumeration(STAGES),
    percent: 0,
    is_cancelled: false,
  })
  .volatile(() => ({
    /** What a restore would add. */
    offer: null,
  }))
  .actions(self => {
    const controller = new AbortController();
    let answer;

    return {
      /** The result of `work(watcher)`, or null if it is cancelled. */
      watch: work =>
        work({
          signal: controller.signal,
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
          return false;
        }
        self.stage = 'asking';
        self.offer = offer;
        return new Promise(resolve => {
          answer = resolve;
        });
      },

      confirm: () => answer(true),

      cancel() {
        self.is_cancelled = true;
        controller.abort();
        answer?.(false);
      },
    };
  });

import {when} from 'mobx';
import {flow, types} from 'mobx-state-tree';
import Originals from '../api/intake/Originals';
import Picker from '../api/intake/Picker';
import ShareIn from '../api/intake/ShareIn';
import EditSession from './models/EditSession';
import {draftSnapshot} from './models/ItemDraft';

/** The one edit that is open, and the images that wait for their turn. */
export default types
  .model('Editor')
  .volatile(() => ({
    session: null,
    /** Why the last image did not arrive, until the user has been told. */
    problem: null,
  }))
  .actions(self => {
    const waiting = [];
    let isPicking = false;

    function start(source, item) {
      self.session = EditSession.create({
        ...source,
        draft: draftSnapshot({type: 'image', item}),
      });
      self.session.open();
    }

    function startNext() {
      if (!self.session && waiting.length > 0) {
        start({original: waiting.shift()});
      }
    }

    return {
      importImage: flow(function* () {
        if (isPicking) {
          return;
        }
        isPicking = true;
        try {
          const original = yield Picker.pickImage();
          if (original) {
            self.receive(original);
          }
        } catch (error) {
          self.setProblem(error);
        } finally {
          isPicking = false;
        }
      }),

      receive(original) {
        waiting.push(original);
        startNext();
      },

      /** Takes in the images that other apps share. Returns how to stop. */
      listenForShares() {
        Originals.sweep();
        return ShareIn.subscribe({
          onOriginal: self.receive,
          onProblem: self.setProblem,
          whenFree: () => when(() => !self.session),
        });
      },

      editAgain(item) {
        if (!self.session) {
          start({stored_path: item.image.filePath}, item);
        }
      },

      endSession() {
        self.session.close();
        self.session = null;
        startNext();
      },

      setProblem(problem) {
        self.problem = problem;
      },
    };
  })
  .create();

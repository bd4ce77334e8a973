// The share extension leaves what it is given in an inbox. A name starts with
// the time. A link ends in .json, and an image's text is in `<its name>.note`.
import {AppState} from 'react-native';
import {appGroup} from '../../../app.json';
import {createQueue} from '../../utils/queue';
import Disk, {filesAt, groupFolder} from '../disk/Disk';

// In Split View, or under our own share sheet, the app never leaves the front.
const LOOK_EVERY_MS = 2000;
const NOTE = '.note';

// One collection at a time, or two would list the same file.
const inTurn = createQueue();

const listInbox = async () =>
  filesAt(`${await groupFolder(appGroup)}/SharedImages`);

const isNote = file => file.endsWith(NOTE);

/** Gives `take` these files of the inbox, and removes the notes of those it took. */
async function handOver(files, inbox, take) {
  const sources = files
    .filter(file => !isNote(file))
    .map(file => ({
      file,
      isLink: file.endsWith('.json'),
      noteFile: inbox.find(each => each === file + NOTE),
    }));
  await take(sources);
  const notes = inbox.filter(isNote);
  const left = notes.length > 0 ? await listInbox().catch(() => inbox) : [];
  for (const note of notes) {
    if (!left.includes(note.slice(0, -NOTE.length))) {
      await Disk.release(note);
    }
  }
}

export default {
  /**
   * Gives `take` the shared sources in order. A file that it leaves in the
   * inbox is given again when the user returns. Returns how to stop.
   */
  subscribe(take) {
    let known = [];

    const collect = ({onlyNew}) =>
      inTurn(async () => {
        try {
          const inbox = await listInbox();
          const files = inbox.filter(file => !onlyNew || !known.includes(file));
          known = inbox;
          await handOver(files, inbox, take);
        } catch (error) {
          await take(onlyNew ? [] : [{load: () => Promise.reject(error)}]);
        }
      });

    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && collect({onlyNew: false}),
    );
    const timer = setInterval(collect, LOOK_EVERY_MS, {onlyNew: true});
    collect({onlyNew: false});
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  },
};

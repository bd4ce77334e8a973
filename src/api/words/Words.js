// Reads the words in saved images, on the device. See docs/architecture.md.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {rectOf} from '../../canvas/geometry/rect';
import {stopIfCancelled, unlessCancelled} from '../../utils/cancelling';
import {isLasting} from '../../utils/open_failure';
import {Problem} from '../../utils/problem';
import {createQueue} from '../../utils/queue';
import Repository, {toProblem} from '../archive/Repository';
import Pixels from '../pixels/Pixels';
import {arrange} from './arrange';
import {readBands} from './read_lines';
import {startRuntime} from './Runtime';

// Names the picture that is being read, so a launch that finds it follows a crash.
// It is not in the database, which a browser cannot write to as its page closes.
const UNDER_WAY = 'pictureBeingRead';
// {count, at} of the crashes and failures since the last picture that was read.
const SETBACKS = 'readingSetbacks';
// One picture gets two tries. After a third the reader is at fault, and must not
// go on to end the app twice for every picture.
const MOST_SETBACKS = 3;
const REST_MS = 7 * 24 * 60 * 60 * 1000;

const inTurn = createQueue();
/** The bands read so far of the picture that was last begun. */
let progress = null;

const recall = async key => JSON.parse(await AsyncStorage.getItem(key));
const remember = (key, value) =>
  AsyncStorage.setItem(key, JSON.stringify(value));
const forget = key => AsyncStorage.removeItem(key).catch(() => {});

async function noteSetback(picture) {
  const count = ((await recall(SETBACKS))?.count ?? 0) + 1;
  await remember(SETBACKS, {count, at: Date.now()});
  await Repository.noteReadFailed(picture);
}

async function assertNotResting() {
  const {count, at} = (await recall(SETBACKS)) ?? {};
  if (count >= MOST_SETBACKS && Date.now() - at < REST_MS) {
    throw new Problem('resting', 'Reading has failed too often.');
  }
}

async function wordsIn({files, image}, runtime, {signal, giveWay}) {
  progress = progress?.files === files ? progress : {files, bands: []};
  const source = Pixels.openRaw(image, Repository);
  async function infer(model, piece) {
    await giveWay?.();
    const pixels = await source.pixelsOf(piece, signal);
    stopIfCancelled(signal);
    const dims = [1, piece.height, piece.width, 4];
    return unlessCancelled(runtime.run(model, pixels, dims), signal);
  }
  await readBands(infer, rectOf(image), progress.bands).finally(source.close);
  const lines = progress.bands.flat();
  progress = null;
  return arrange(lines, image);
}

async function readWaiting({signal, giveWay, onRead}) {
  let runtime = null;

  /** Resolves to its item, or to null if no words were stored. */
  async function read(picture) {
    runtime ??= startRuntime();
    await unlessCancelled(runtime.ready, signal);
    let words;
    try {
      words = await wordsIn(picture, runtime, {signal, giveWay});
    } catch (error) {
      stopIfCancelled(signal);
      if (isLasting(error)) {
        await Repository.noteReadFailed(picture);
      } else {
        await Promise.all([noteSetback(picture), runtime.stop()]);
        runtime = null;
      }
      return null;
    }
    await forget(SETBACKS);
    return Repository.storeWords(picture, words);
  }

  // At once, since an app that was left may be ended at any moment.
  const leave = () => forget(UNDER_WAY);
  signal.addEventListener('abort', leave);
  try {
    const crashed = await recall(UNDER_WAY);
    if (crashed) {
      await noteSetback(crashed);
    }
    for (let picture; (picture = await Repository.nextUnread());) {
      await assertNotResting();
      stopIfCancelled(signal);
      await remember(UNDER_WAY, {id: picture.id, files: picture.files});
      await onRead(await read(picture));
    }
  } finally {
    signal.removeEventListener('abort', leave);
    await Promise.all([leave(), runtime?.stop()]);
  }
}

export default {
  /**
   * Reads every picture that waits, the newest first, and then frees its memory.
   * It awaits `giveWay()` before each run of a model, and `onRead(item)` after
   * each picture, with null if no words were stored.
   * Rejects with a Problem when it is aborted, or when nothing can be read.
   */
  readWaiting: options =>
    inTurn(() => readWaiting(options)).catch(async error => {
      throw await toProblem(error);
    }),
};

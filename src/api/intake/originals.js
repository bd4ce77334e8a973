// The unmarked images that wait for a save or a discard, in a folder that
// outlasts the app. An original is `{id, file, typed}`. Its image is named
// `<id>.<time>.image`, and what was typed for it `<id>.<time>.json`.
import uuid from 'react-native-uuid';
import {importFailed} from '../../utils/import_problems';
import {createQueue} from '../../utils/queue';
import Disk from './Disk';

// One change at a time, so no text is written after its image has gone.
const enqueue = createQueue();
const unwritten = new Map();
let lastTime = 0;

function newName(id, kind) {
  lastTime = Math.max(Date.now(), lastTime + 1);
  return `${id}.${lastTime}.${kind}`;
}

/** The folder's files, oldest first. */
async function list(filter) {
  const names = await Disk.listNames();
  return names
    .map(name => [name, ...name.split('.')])
    .map(([name, id, time, ...kind]) => ({name, id, time, kind: kind.join()}))
    .filter(filter)
    .sort((a, b) => a.time - b.time);
}

const removeAll = entries =>
  Promise.allSettled(entries.map(({name}) => Disk.remove(name)));

/** The newest text that is whole: a kill can cut the last one short. */
async function readTyped(id) {
  const texts = await list(entry => entry.id === id && entry.kind === 'json');
  const reads = await Promise.allSettled(
    texts.map(async ({name}) => JSON.parse(await Disk.readText(name))),
  );
  return reads.filter(read => read.value).pop()?.value ?? {};
}

/** The originals that earlier runs left, in their order of arrival. */
export const restore = () =>
  enqueue(async () => {
    await Disk.prepare();
    const originals = [];
    for (const {id, name} of await list(({kind}) => kind === 'image')) {
      const file = await Disk.fileNamed(name);
      // A browser's copy is empty until all of it has been written.
      if ((await Disk.sizeOf(file)) > 0) {
        originals.push({id, file, typed: await readTyped(id)});
      }
    }
    const ids = new Set(originals.map(({id}) => id));
    await removeAll(await list(({id}) => !ids.has(id)));
    return originals;
  });

/**
 * Takes charge of files, and resolves to `{originals, problems}`. An entry can
 * be an Error in place of a file. A failure costs only its own image.
 */
export const keep = entries =>
  enqueue(async () => {
    const [originals, problems] = [[], []];
    for (const entry of entries) {
      const id = uuid.v4();
      try {
        if (entry instanceof Error) {
          throw entry;
        }
        await Disk.prepare();
        const file = await Disk.moveIn(entry, newName(id, 'image'));
        originals.push({id, file, typed: {}});
      } catch (cause) {
        problems.push(importFailed(cause));
      }
    }
    return {originals, problems};
  });

/** Writes the new text beside the old, which then goes. Keystrokes share a write. */
export function keepTyped({id}, typed) {
  const isQueued = unwritten.has(id);
  unwritten.set(id, typed);
  if (isQueued) {
    return;
  }
  enqueue(async () => {
    const text = JSON.stringify(unwritten.get(id));
    unwritten.delete(id);
    const name = newName(id, 'json');
    await Disk.writeText(name, text);
    const own = await list(entry => entry.id === id && entry.name !== name);
    await removeAll(own.filter(({kind}) => kind !== 'image'));
    // The form still holds the text, and Save reports a disk that fails.
  }).catch(() => {});
}

/** The image goes first: text without one is cleared by the next `restore`. */
export const discard = ({id}) =>
  enqueue(async () => {
    const own = await list(entry => entry.id === id);
    await removeAll(own.filter(({kind}) => kind === 'image'));
    await removeAll(own.filter(({kind}) => kind !== 'image'));
    // At worst the image is offered once more, at the next launch.
  }).catch(() => {});

// The folder in which unsaved work outlasts the app. A file is named
// `<id>.<time>.<kind>`, by the id of its edit and the time of its writing.
import {createQueue} from '../../utils/queue';
import Disk from '../disk/Disk';

const FOLDER = 'waiting';

let lastTime = 0;

/** One change at a time, so no text is written after its edit has gone. */
export const inTurn = createQueue();

export async function newPath(id, kind) {
  await Disk.makeFolder(FOLDER);
  lastTime = Math.max(Date.now(), lastTime + 1);
  return `${FOLDER}/${id}.${lastTime}.${kind}`;
}

/** The files as `{path, id, kind}`, oldest first. */
export async function list(filter = () => true) {
  const names = await Disk.listNames(FOLDER);
  return names
    .map(name => [`${FOLDER}/${name}`, ...name.split('.')])
    .map(([path, id, time, ...kind]) => ({path, id, time, kind: kind.join()}))
    .filter(filter)
    .sort((a, b) => a.time - b.time);
}

export const removeAll = files =>
  Promise.allSettled(files.map(({path}) => Disk.remove(path)));

export const readJson = async path => JSON.parse(await Disk.readText(path));

/** Resolves to the path of the new file. */
export async function writeJson(id, kind, value) {
  const path = await newPath(id, kind);
  await Disk.writeText(path, JSON.stringify(value));
  return path;
}

/** The record goes first, since one without its image tells of a loss. */
export async function removeEdit(id) {
  const own = await list(file => file.id === id).catch(() => []);
  await removeAll(own.filter(({kind}) => kind !== 'image'));
  await removeAll(own.filter(({kind}) => kind === 'image'));
}

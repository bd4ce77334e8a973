import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const BUILD_OUTPUT = /(^|\/)(build|Pods|\.cxx|\.gradle|xcuserdata)(\/|$)/;

export const read = path => readFileSync(path, 'utf8');

export const filesIn = (folder, pattern) =>
  readdirSync(folder, {withFileTypes: true}).flatMap(entry => {
    const path = `${folder}/${entry.name}`;
    if (entry.isDirectory()) {
      return BUILD_OUTPUT.test(path) ? [] : filesIn(path, pattern);
    }
    return pattern.test(path) ? [path] : [];
  });

export const readXml = path =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    read(path),
    'text/xml',
  );

/** The attributes of each `tag` below an XML node. */
export const attributesOf = (node, tag) =>
  Array.from(node.getElementsByTagName(tag), ({attributes}) =>
    Object.fromEntries(Array.from(attributes, each => [each.name, each.value])),
  );

/** A program's output. Throws what it printed if it fails. */
export function run(program, ...args) {
  const {status, stdout, stderr, error} = spawnSync(program, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    // Jest's NODE_ENV would make Babel build for tests.
    env: {...process.env, NODE_ENV: 'production'},
  });
  if (status !== 0) {
    throw error ?? new Error(stdout + stderr);
  }
  return stdout;
}

export const reactNative = (...args) =>
  run(process.execPath, 'node_modules/react-native/cli.js', ...args);

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'native-'));
  afterAll(() => rmSync(folder, {recursive: true}));
  return folder;
}

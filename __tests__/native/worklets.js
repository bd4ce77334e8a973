// A bundle holds each worklet as a string, which a phone compiles only as it runs.
import {spawnSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {SourceMap} from 'node:module';
import {relative} from 'node:path';
import {runInNewContext} from 'node:vm';
import {read} from './support';

export const HERMESC = `node_modules/hermes-compiler/hermesc/${
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform]
}`;

const SOURCE = /^\s*code: ("\(?(async )?function.*"),?$/;
const UNKNOWN_GLOBAL = /warning: the variable "(.+?)" was not/g;

/** The {code, file} of each worklet in a bundle that is not minified. */
export function workletsIn(bundle) {
  const map = new SourceMap(JSON.parse(read(`${bundle}.map`)));
  const worklets = [];
  const inModule = [];
  read(bundle)
    .split('\n')
    .forEach((line, number) => {
      const [, literal] = line.match(SOURCE) ?? [];
      if (literal) {
        inModule.push(runInNewContext(literal));
      } else if (line.startsWith('},') && inModule.length > 0) {
        // The strings map to no file, but the end of their module does.
        const path = map.findEntry(number, 0).originalSource;
        const file = relative('.', path).replaceAll('\\', '/');
        worklets.push(...inModule.splice(0).map(code => ({code, file})));
      }
    });
  return worklets;
}

/**
 * Compiles worklets by way of the file `path`, and throws if one is refused. Gives
 * the name of each global that they use and that Hermes itself lacks.
 */
export function compileWorklets(worklets, path) {
  // The compiler reports unknown globals only in strict code.
  const lines = worklets.map(({code}) => `(${code});`);
  writeFileSync(path, `'use strict';${lines.join('\n')}`);
  const {status, stderr} = spawnSync(
    HERMESC,
    ['-emit-binary', '-out', `${path}.hbc`, path],
    {encoding: 'utf8', maxBuffer: Infinity},
  );
  if (status !== 0) {
    throw new Error(stderr.slice(stderr.indexOf('error:')));
  }
  return Array.from(stderr.matchAll(UNKNOWN_GLOBAL), ([, name]) => name);
}

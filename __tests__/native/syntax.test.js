/** @jest-environment node */
import {filesIn, read, run} from './support';

const PATCHED = filesIn('patches', /\.patch$/).flatMap(patch =>
  read(patch).match(/(?<=^\+\+\+ b\/).*/gm),
);
const patched = ending => PATCHED.filter(path => ending.test(path));

test.each([
  ['swift', filesIn('ios', /\.swift$/)],
  ['kotlin', [...filesIn('android', /\.kt$/), ...patched(/\.kt$/)]],
  ['java', patched(/\.java$/)],
  ['objc', patched(/\.mm?$/)],
  ['ruby', ['ios/Podfile']],
])('the %s files parse', (language, files) => {
  // Optimising the large grammars would take far longer than parsing.
  const parse = ['--liftoff-only', `${__dirname}/parse.mjs`, language];
  expect(files.length).toBeGreaterThan(0);
  expect(run(process.execPath, ...parse, ...files)).toBe('');
});

/** @jest-environment node */
import {filesIn, read, run} from './support';

const patchedJava = filesIn('patches', /\.patch$/).flatMap(
  patch => read(patch).match(/(?<=^\+\+\+ b\/).*\.java$/gm) ?? [],
);

test.each([
  ['swift', filesIn('ios', /\.swift$/)],
  ['kotlin', filesIn('android', /\.kt$/)],
  ['java', patchedJava],
  ['ruby', ['ios/Podfile']],
])('the %s files parse', (language, files) => {
  // Optimising the large grammars would take far longer than parsing.
  const parse = ['--liftoff-only', `${__dirname}/parse.mjs`, language];
  expect(files.length).toBeGreaterThan(0);
  expect(run(process.execPath, ...parse, ...files)).toBe('');
});

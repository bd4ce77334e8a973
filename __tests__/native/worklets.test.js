/** @jest-environment node */
// The checks that stand in for a phone's worklet runtime do find what it would.
import {toUi} from '../support/ui_runtime';
import {scratchFolder} from './support';
import {compileWorklets} from './worklets';

const path = `${scratchFolder()}/worklets.js`;

test('a global that Hermes lacks is found', () => {
  const worklets = [
    {code: 'function a(){return new Map([[Math.PI,1]]);}'},
    {code: 'function b(x){return structuredClone(x);}'},
  ];
  expect(compileWorklets(worklets, path)).toEqual(['structuredClone']);
});

test('a worklet that Hermes cannot compile is found', () => {
  const worklets = [{code: 'function a(){return /(/;}'}];
  expect(() => compileWorklets(worklets, path)).toThrow('regular expression');
});

test('a closure that outlives its pass of a loop sees the last values', () => {
  function collect(twice) {
    'worklet';
    const closures = [];
    for (const number of [1, 2, 3]) {
      // eslint-disable-next-line no-shadow
      const twice = 2 * number;
      closures.push(() => number + twice);
    }
    return [twice, ...closures.map(closure => closure())];
  }
  expect(toUi(collect)('outer')).toEqual(['outer', 9, 9, 9]);
});

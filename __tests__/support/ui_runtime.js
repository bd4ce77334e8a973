// A phone runs a worklet from its source text, with copies of what it captured.
// A browser just calls the function. This does as the phone does.
import {shareLoopVariables} from './loop_variables';

const copies = new WeakMap();
const natives = new WeakSet();

/** Marks a library function as one that exists on the UI thread too. */
export function native(fn) {
  natives.add(fn);
  return fn;
}

const capturedNames = ({code}) =>
  code.match(/\[([^\]]*)\]=this\.__closure/)?.[1].split(',') ?? [];

// By convention a captured `onSomething` belongs to the JS thread.
const isCallback = name => /^on[A-Z]/.test(name);

function remoteTo(fn, path) {
  const remote = () => {
    throw new Error(`${path} was called on the UI thread`);
  };
  return Object.assign(remote, {target: fn});
}

function copyWorklet({__initData: source, __closure: captured = []}, path) {
  const names = capturedNames(source);
  const closure = captured.map((value, index) => {
    const name = names[index];
    if (value === undefined) {
      throw new Error(`${path} > ${name} was captured before it was declared`);
    }
    return typeof value === 'function' &&
      isCallback(name) &&
      !value.__workletHash
      ? remoteTo(value, name)
      : toUi(value, `${path} > ${name}`);
  });
  const self = {__closure: closure};
  // As in valueUnpacker, a worklet calls itself by way of `_recur`.
  // eslint-disable-next-line no-eval
  self._recur = (0, eval)(shareLoopVariables(source.code)).bind(self);
  return self._recur;
}

function copy(value, path) {
  if (typeof value === 'function') {
    if (!value.__workletHash) {
      throw new Error(`${path} is not a worklet`);
    }
    return copyWorklet(value, path);
  }
  if (ArrayBuffer.isView(value)) {
    return value.slice();
  }
  if (Array.isArray(value)) {
    return value.map(entry => toUi(entry, path));
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, entry]) => [
      key,
      toUi(entry, `${path}.${key}`),
    ]),
  );
}

// Skia's objects and shared values cross by reference.
const isShared = value =>
  Object(value) !== value ||
  natives.has(value) ||
  Boolean(value.CanvasKit ?? value.PictureRecorder ?? value.modify);

/** `value` as the UI thread gets it. Throws if it reaches any plain function. */
export function toUi(value, path = 'worklet') {
  if (isShared(value)) {
    return value;
  }
  if (!copies.has(value)) {
    copies.set(value, copy(value, path));
  }
  return copies.get(value);
}

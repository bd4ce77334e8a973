// The libraries that cross threads, with a phone's rules: see ui_runtime.js.
import {useState} from 'react';
import {View} from 'react-native';
import {native, toUi} from '../support/ui_runtime';

/** What the UI thread has sent, and the JS thread has yet to run. */
export const jsThreadQueue = [];

const runElsewhere = (worklet, ...args) =>
  toUi(worklet)(...args.map(arg => toUi(arg)));

export const background = {
  runtimes: [],
  /** Awaited with each job's name before it runs. It may throw, or hold it up. */
  beforeJob() {},
};

// Loaded late: Skia's own mock may be what is asking for the worklets.
const phoneSkia = () => require('./phone_skia');

function createWorkletRuntime() {
  phoneSkia().behaveAsPhone();
  background.runtimes.push({globals: {}});
  return background.runtimes.at(-1);
}

/** Each runtime has globals of its own, and answers with a copy. */
async function runOnRuntimeAsync(runtime, worklet, ...args) {
  const {skia} = phoneSkia();
  await (args.length > 0 && background.beforeJob(args[0]));
  const shared = new Set(Object.keys(globalThis));
  Object.assign(globalThis, runtime.globals);
  skia.thread = 'background';
  try {
    return toUi(runElsewhere(worklet, ...args));
  } finally {
    skia.thread = 'js';
    for (const name of Object.keys(globalThis).filter(n => !shared.has(n))) {
      runtime.globals[name] = globalThis[name];
      delete globalThis[name];
    }
  }
}

export const worklets = {
  scheduleOnRN: native((remote, ...args) =>
    jsThreadQueue.push(() => remote.target(...args)),
  ),
  scheduleOnUI: runElsewhere,
  createWorkletRuntime,
  runOnRuntimeAsync,
};

export const reanimated = {
  __esModule: true,
  default: {View},
  useAnimatedStyle: runElsewhere,
  useSharedValue: value =>
    useState(() => ({
      value,
      modify(modifier) {
        this.value = toUi(modifier)(this.value);
      },
    }))[0],
};

export const gestureHandler = {
  GestureDetector: ({children}) => children,
  GestureStateManager: {
    activate: native(jest.fn()),
    deactivate: native(jest.fn()),
    fail: native(jest.fn()),
  },
  useManualGesture: jest.fn(),
  useTapGesture: jest.fn(),
};

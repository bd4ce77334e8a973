// The libraries that cross threads, with a phone's rules: see ui_runtime.js.
import {useState} from 'react';
import {View} from 'react-native';
import {native, toUi} from '../support/ui_runtime';

/** What the UI thread has sent, and the JS thread has yet to run. */
export const jsThreadQueue = [];

const runElsewhere = (worklet, ...args) =>
  toUi(worklet)(...args.map(arg => toUi(arg)));

export const worklets = {
  scheduleOnRN: native((remote, ...args) =>
    jsThreadQueue.push(() => remote.target(...args)),
  ),
  scheduleOnUI: runElsewhere,
  createWorkletRuntime: () => ({}),
  runOnRuntimeAsync: jest.fn(async (runtime, ...call) => runElsewhere(...call)),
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
  GestureStateManager: {fail: native(() => {})},
  useManualGesture: jest.fn(),
  useTapGesture: jest.fn(),
};

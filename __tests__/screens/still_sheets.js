// Lets the real sheet library run, with no animation. Import this before it.
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useSharedValue: value =>
    require('react').useRef({value, addListener() {}, removeListener() {}})
      .current,
}));
jest.mock('../../src/api/Haptics', () => ({}));

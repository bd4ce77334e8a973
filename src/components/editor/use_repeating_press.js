import {useEffect, useMemo, useRef} from 'react';
import {useTapGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const HOLD_MS = 500;
// Slow enough for each step to be seen.
const REPEAT_MS = 250;
const LONGEST_PRESS_MS = 60000;
// A finger that goes further is part of a pinch, or has thought better of it.
const MOST_SLIDE_PX = 24;

/**
 * Calls `onPress` for a tap, and again and again for a hold. The `gesture` is
 * read on the UI thread, as marks are, so a tap reaches the store in order
 * among them, however busy the JS thread is.
 */
export default function useRepeatingPress(onPress) {
  const isPressed = useSharedValue(false);
  const {current: hold} = useRef({timer: null, hasPressed: false});
  useEffect(() => () => clearTimeout(hold.timer), [hold]);

  const config = useMemo(() => {
    function repeat() {
      hold.hasPressed = true;
      hold.timer = setTimeout(repeat, REPEAT_MS);
      onPress();
    }
    function onDown() {
      hold.hasPressed = false;
      hold.timer = setTimeout(repeat, HOLD_MS);
    }
    const onTap = () => hold.hasPressed || onPress();
    const onEnd = () => clearTimeout(hold.timer);

    return {
      maxDuration: LONGEST_PRESS_MS,
      maxDistance: MOST_SLIDE_PX,
      onBegin() {
        'worklet';
        isPressed.value = true;
        scheduleOnRN(onDown);
      },
      onActivate() {
        'worklet';
        scheduleOnRN(onTap);
      },
      onFinalize() {
        'worklet';
        isPressed.value = false;
        scheduleOnRN(onEnd);
      },
    };
  }, [hold, isPressed, onPress]);

  return {gesture: useTapGesture(config), isPressed};
}

import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {OPACITY, SIZES} from '../../utils/theme';
import Icon from '../controls/icon';

// A press may be as slow as it likes.
const LONGEST_PRESS_MS = 60000;
const SCREEN_READER_ACTIONS = [{name: 'activate'}];

/**
 * Undo or redo. The tap is read on the UI thread, as strokes are, so it reaches
 * the store in its turn among them, however busy the JS thread is.
 */
export default observer(function HistoryButton({
  name,
  label,
  isEnabled,
  onPress,
}) {
  const isPressed = useSharedValue(false);
  const tap = useTapGesture(
    useMemo(
      () => ({
        maxDuration: LONGEST_PRESS_MS,
        onBegin() {
          'worklet';
          isPressed.value = true;
        },
        onActivate() {
          'worklet';
          scheduleOnRN(onPress);
        },
        onFinalize() {
          'worklet';
          isPressed.value = false;
        },
      }),
      [isPressed, onPress],
    ),
  );
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: isPressed.value ? OPACITY.pressed : 1,
  }));
  const enabled = isEnabled();

  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        focusable
        role="button"
        aria-label={label}
        aria-disabled={!enabled}
        testID={name}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={() => onPress()}
        style={[styles.button, !enabled && styles.disabled]}>
        <Animated.View style={pressedStyle}>
          <Icon name={name} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  button: {
    width: SIZES.bar,
    height: SIZES.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: OPACITY.disabled},
});

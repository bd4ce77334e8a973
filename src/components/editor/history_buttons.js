import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {OPACITY, SIZES} from '../../utils/theme';
import CaptionedIcon from './captioned_icon';
import useRepeatingPress from './use_repeating_press';

const SCREEN_READER_ACTIONS = [{name: 'activate'}];

const HistoryButton = observer(function HistoryButton({
  name,
  label,
  isEnabled,
  onPress,
  style,
}) {
  const {gesture, isPressed} = useRepeatingPress(onPress);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: isPressed.value ? OPACITY.pressed : 1,
  }));
  const enabled = isEnabled();

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        focusable
        role="button"
        aria-label={label}
        aria-disabled={!enabled}
        testID={name}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={() => onPress()}
        style={[styles.button, style, !enabled && styles.disabled]}>
        <Animated.View style={pressedStyle}>
          <CaptionedIcon name={name} caption={label} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

export default function HistoryButtons({markup, style}) {
  return (
    <>
      <HistoryButton
        name="undo"
        label="Undo"
        isEnabled={() => markup.can_undo}
        onPress={markup.undo}
        style={style}
      />
      <HistoryButton
        name="redo"
        label="Redo"
        isEnabled={() => markup.can_redo}
        onPress={markup.redo}
        style={style}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: SIZES.target, height: SIZES.bar, justifyContent: 'center'},
  disabled: {opacity: OPACITY.disabled},
});

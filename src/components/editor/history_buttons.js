import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {OPACITY, SIZES} from '../../utils/theme';
import CaptionedIcon from './captioned_icon';
import useRepeatingPress from './use_repeating_press';

const SCREEN_READER_ACTIONS = [{name: 'activate'}];

/** Only this is rendered again as the history changes, within the tap's own task. */
const Face = observer(function Face({
  name,
  label,
  isEnabled,
  onPress,
  children,
}) {
  const enabled = isEnabled();
  return (
    <View
      accessible
      focusable
      role="button"
      aria-label={label}
      aria-disabled={!enabled}
      testID={name}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={() => onPress()}
      style={[styles.face, !enabled && styles.disabled]}>
      {children}
    </View>
  );
});

function HistoryButton({style, ...props}) {
  const {gesture, isPressed} = useRepeatingPress(props.onPress);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: isPressed.value ? OPACITY.pressed : 1,
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.button, style]}>
        <Face {...props}>
          <Animated.View style={pressedStyle}>
            <CaptionedIcon name={props.name} caption={props.label} />
          </Animated.View>
        </Face>
      </View>
    </GestureDetector>
  );
}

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
  button: {minWidth: SIZES.target, height: SIZES.bar},
  face: {flex: 1, justifyContent: 'center'},
  disabled: {opacity: OPACITY.disabled},
});

import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {VIEWER_PALETTE} from '../../utils/theme';
import ViewerFooter from './viewer_footer';
import ViewerHeader from './viewer_header';

const FADE = {duration: 150};
// With no GPU, Chromium blanks a canvas at the mirror image of an opaque layer.
const SHOWN_OPACITY = 0.999;
const SIDE_PADDING = 4;

/** Lies over the canvas, so the picture stays put as the bar comes and goes. */
function Bar({isShown, style, children}) {
  const {left, right} = useSafeAreaInsets();
  const opacity = useDerivedValue(
    () => withTiming(isShown ? SHOWN_OPACITY : 0, FADE),
    [isShown],
  );
  const fading = useAnimatedStyle(() => ({
    opacity: opacity.value,
    display: opacity.value > 0 ? 'flex' : 'none',
  }));
  const sides = {
    paddingLeft: left + SIDE_PADDING,
    paddingRight: right + SIDE_PADDING,
  };
  return (
    <Animated.View style={[styles.bar, sides, style, fading]}>
      {children}
    </Animated.View>
  );
}

export default observer(function ViewerBars({viewing}) {
  const {top, bottom} = useSafeAreaInsets();
  const isShown = viewing.has_bars || Boolean(viewing.viewed?.failure);

  return (
    <>
      <Bar isShown={isShown} style={[styles.top, {paddingTop: top}]}>
        <ViewerHeader viewing={viewing} />
      </Bar>
      {viewing.item && (
        <Bar isShown={isShown} style={[styles.bottom, {paddingBottom: bottom}]}>
          <ViewerFooter viewing={viewing} />
        </Bar>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: VIEWER_PALETTE.bar,
  },
  top: {top: 0},
  bottom: {bottom: 0},
});

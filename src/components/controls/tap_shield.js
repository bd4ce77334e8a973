// A double tap does one thing. For a moment after a tap, and again when the
// screen or the sheet that it leads to arrives, a patch lies on its place. The
// patch takes the second tap, which so reaches nothing, and then it goes.
import {observable, runInAction} from 'mobx';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';

// The slowest double tap, and how far its second tap strays.
const DOUBLE_TAP_MS = 500;
const REACH_PX = 32;
// What arrives later than this after a tap was not brought by it.
const ARRIVAL_MS = 3000;

/** `tap` is the last one's `{x, y, at}`. */
const shield = observable({tap: null, is_up: false}, {}, {deep: false});
let timer;

const update = changes => runInAction(() => Object.assign(shield, changes));

const lowerShield = () => update({is_up: false});

/** Whoever types is not in the middle of a double tap. */
export const forgetTap = () => update({tap: null, is_up: false});

/** Puts the patch on the place of the last tap, if that was a moment ago. */
export function raiseShield() {
  if (shield.tap && Date.now() - shield.tap.at <= ARRIVAL_MS) {
    update({is_up: true});
    clearTimeout(timer);
    timer = setTimeout(lowerShield, DOUBLE_TAP_MS);
  }
}

const isUnderPatch = (x, y) =>
  shield.is_up &&
  Math.abs(x - shield.tap.x) <= REACH_PX &&
  Math.abs(y - shield.tap.y) <= REACH_PX;

/**
 * Calls `onPress` for a tap that the patch would not have stopped. A busy JS
 * thread gets both taps before it has drawn the patch.
 */
export function takeTap(event, onPress, canRepeat) {
  // A press by a keyboard or a screen reader has no place.
  const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
  const isSecond = isUnderPatch(x, y);
  lowerShield();
  if (!isSecond) {
    update({tap: x && !canRepeat ? {x, y, at: Date.now()} : null});
    onPress?.(event);
    raiseShield();
  }
}

function takeSecondTap(event) {
  // Or a browser would go on to click what the patch uncovers.
  event.preventDefault();
  lowerShield();
}

/** The same for Android's Back. Call it above the navigator, to hear Back first. */
export function useBackShield() {
  useEffect(() => {
    if (Platform.OS === 'web') {
      return undefined;
    }
    let firstAt = -Infinity;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      const isSecond = Date.now() - firstAt <= DOUBLE_TAP_MS;
      firstAt = isSecond ? -Infinity : Date.now();
      return isSecond;
    });
    return () => listener.remove();
  }, []);
}

/** Takes every touch within `style`, from gesture handlers too. */
export const TouchBlocker = ({style, onTouch}) => (
  <View
    aria-hidden
    collapsable={false}
    testID="touch-blocker"
    style={[styles.blocker, style]}
    onStartShouldSetResponder={() => true}
    onResponderRelease={onTouch}
  />
);

/** The patch. Each window needs one, above all else and at its origin. */
export default observer(function TapShield() {
  const {tap, is_up} = shield;
  return (
    is_up && (
      <TouchBlocker
        style={[styles.patch, {left: tap.x, top: tap.y}]}
        onTouch={takeSecondTap}
      />
    )
  );
});

const styles = StyleSheet.create({
  // On Android, Gesture Handler looks through a view with no colour at all.
  blocker: {position: 'absolute', backgroundColor: '#00000001'},
  patch: {width: 2 * REACH_PX, height: 2 * REACH_PX, margin: -REACH_PX},
});

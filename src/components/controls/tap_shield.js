// One tap, one action. For a moment after a tap, and again when a screen or a
// sheet comes or goes, a patch covers the place of that tap. So a second tap
// neither repeats the first, nor reaches what has appeared under the finger.
import {observable, runInAction} from 'mobx';
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

// The slowest double tap, and how far its second tap strays.
export const DOUBLE_TAP_MS = 500;
const REACH_PX = 32;

const shield = observable({spot: null, is_up: false}, {}, {deep: false});
let timer;

const update = changes => runInAction(() => Object.assign(shield, changes));

/** Covers the place of the last tap afresh. */
export function raiseShield() {
  if (shield.spot) {
    update({is_up: true});
    clearTimeout(timer);
    timer = setTimeout(update, DOUBLE_TAP_MS, {is_up: false});
  }
}

const covers = (x, y) =>
  shield.is_up &&
  Math.abs(x - shield.spot.x) <= REACH_PX &&
  Math.abs(y - shield.spot.y) <= REACH_PX;

/**
 * Calls `onPress` for a tap that the patch would not have stopped. A busy JS
 * thread gets both taps before it has drawn the patch.
 */
export function takeTap(event, onPress, canRepeat) {
  // A press by a keyboard or a screen reader has no place.
  const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
  if (!covers(x, y)) {
    update({spot: x && !canRepeat ? {x, y} : null, is_up: false});
    onPress?.(event);
  }
  raiseShield();
}

/** Takes every touch within `style`, from gesture handlers too. */
export const Cover = ({style, onTouch}) => (
  <View
    aria-hidden
    collapsable={false}
    testID="touch-cover"
    style={[styles.cover, style]}
    onStartShouldSetResponder={() => true}
    onResponderRelease={onTouch}
  />
);

/** The patch. Each window needs one, above all else and at its origin. */
export default observer(function TapShield() {
  const {spot, is_up} = shield;
  return (
    is_up && (
      <Cover
        style={[styles.patch, {left: spot.x, top: spot.y}]}
        onTouch={raiseShield}
      />
    )
  );
});

const styles = StyleSheet.create({
  // On Android, Gesture Handler looks through a view with no colour at all.
  cover: {position: 'absolute', backgroundColor: '#00000001'},
  patch: {width: 2 * REACH_PX, height: 2 * REACH_PX, margin: -REACH_PX},
});

import {useMemo} from 'react';
import {
  GestureStateManager,
  useManualGesture,
} from 'react-native-gesture-handler';
import {
  touchCancel,
  touchDown,
  touchMove,
  touchUp,
} from '../../canvas/touch/fingers';
import {perform} from './stage';

/** One gesture that hands raw touches to the scene. Stock ones start late. */
export default function useTouches(stage) {
  const callbacks = useMemo(() => {
    function forward(handle, {changedTouches}) {
      'worklet';
      perform(stage.value, (scene, now) => {
        const {origin} = scene;
        const touches = changedTouches.map(({id, x, y}) => ({
          id,
          x: x - origin.x,
          y: y - origin.y,
        }));
        handle(scene, touches, now);
      });
    }

    // Only then does the gesture activate, which cancels the press of a button
    // that the finger happens to rest on.
    function spansBar() {
      'worklet';
      return stage.value?.scene.gesture?.spansBar;
    }

    return {
      onTouchesDown(event) {
        'worklet';
        forward(touchDown, event);
        if (spansBar()) {
          GestureStateManager.activate(event.handlerTag);
        }
      },
      onTouchesMove(event) {
        'worklet';
        forward(touchMove, event);
      },
      onTouchesUp(event) {
        'worklet';
        const end = spansBar() ? 'deactivate' : 'fail';
        forward(touchUp, event);
        // A manual gesture is reset only when told so.
        if (event.numberOfTouches === 0) {
          GestureStateManager[end](event.handlerTag);
        }
      },
      onTouchesCancel(event) {
        'worklet';
        forward(touchCancel, event);
      },
    };
  }, [stage]);

  return useManualGesture(callbacks);
}

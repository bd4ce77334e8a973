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

/** One gesture that hands raw touches to the scene. Stock ones start late. */
export default function useTouches(changeScene) {
  const callbacks = useMemo(() => {
    function forward(handle, {changedTouches}) {
      'worklet';
      changeScene((scene, now) => handle(scene, changedTouches, now));
    }

    return {
      onTouchesDown(event) {
        'worklet';
        forward(touchDown, event);
      },
      onTouchesMove(event) {
        'worklet';
        forward(touchMove, event);
      },
      onTouchesUp(event) {
        'worklet';
        forward(touchUp, event);
        // The gesture never activates, and is reset only when told so.
        if (event.numberOfTouches === 0) {
          GestureStateManager.fail(event.handlerTag);
        }
      },
      onTouchesCancel(event) {
        'worklet';
        forward(touchCancel, event);
      },
    };
  }, [changeScene]);

  return useManualGesture(callbacks);
}

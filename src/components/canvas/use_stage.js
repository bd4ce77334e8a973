import {useCallback, useEffect, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {closeStage, createStage, perform, unpack} from './stage';

// Skia numbers its own views from 1,000.
let nextViewId = 1000000;

/**
 * Keeps a stage on the UI thread for as long as the component is mounted, which
 * paints the Skia view with `viewId`. `makeScene` is a worklet, and only its
 * first value counts. `listeners` hear the stage's events, by name.
 * `changeScene(change, args, owned)` runs the worklet `change(scene, ...args, now)`,
 * or if the stage has closed, disposes of each {image} that it would have `owned`.
 */
export default function useStage(makeScene, listeners) {
  // Only the UI thread reads this, so the stage is never copied.
  const stage = useSharedValue(null);
  const latest = useRef();
  latest.current = listeners;

  const [viewId] = useState(() => nextViewId++);
  const [open] = useState(() => {
    const {SkiaViewApi} = globalThis;
    const onEvent = (name, detail) => latest.current[name]?.(unpack(detail));
    // A <Picture> in a <Canvas> would record each frame a second time.
    function showPicture(picture) {
      'worklet';
      SkiaViewApi.setJsiProperty(viewId, 'picture', picture);
    }
    return () => {
      'worklet';
      return createStage(makeScene(), showPicture, onEvent);
    };
  });

  useEffect(() => {
    stage.modify(open);
    return () =>
      stage.modify(current => {
        'worklet';
        closeStage(current);
        return null;
      });
  }, [stage, open]);

  const changeScene = useCallback(
    (change, args = [], owned = []) => {
      stage.modify(current => {
        'worklet';
        if (current) {
          perform(current, (scene, now) => change(scene, ...args, now));
        } else {
          owned.forEach(({image}) => image?.dispose());
        }
        return current;
      });
    },
    [stage],
  );

  return {stage, viewId, changeScene};
}

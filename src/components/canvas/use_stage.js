import {Skia} from '@shopify/react-native-skia';
import {useCallback, useEffect, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {closeStage, createStage, perform, recordPicture} from './stage';

const BLANK = recordPicture(Skia.PictureRecorder(), () => {});

/**
 * Keeps a stage on the UI thread for as long as the component is mounted.
 * `makeScene` is a worklet, and only its first value counts. `changeScene`
 * runs a worklet on that scene, from the JS thread.
 */
export default function useStage(makeScene, onAction, onShown) {
  const picture = useSharedValue(BLANK);
  // Only the UI thread reads this, so the stage is never copied.
  const stage = useSharedValue(null);

  const [open] = useState(() => () => {
    'worklet';
    return createStage(makeScene(), picture, onAction, onShown);
  });

  useEffect(() => {
    stage.modify(open);
    return () =>
      stage.modify(current => {
        'worklet';
        closeStage(current, BLANK);
        return null;
      });
  }, [stage, open]);

  const changeScene = useCallback(
    change => {
      stage.modify(current => {
        'worklet';
        perform(current, change);
        return current;
      });
    },
    [stage],
  );

  return {stage, picture, changeScene};
}

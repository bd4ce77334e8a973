import {Canvas, Picture} from '@shopify/react-native-skia';
import {memo, useEffect, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {rectOf} from '../../canvas/rect';
import {changeInk} from '../../canvas/advance';
import {configure, createScene, showPhoto} from '../../canvas/scene';
import useStage from './use_stage';
import useTouches from './use_touches';
import useWheel from './use_wheel';

// Rendered once. iOS would default to P3, and the saved file is sRGB.
const Surface = memo(function Surface({picture}) {
  return (
    <Canvas colorSpace="srgb" style={styles.fill}>
      <Picture picture={picture} />
    </Canvas>
  );
});

function useInk(markup, changeScene) {
  useEffect(() => {
    function follow({added, removed}) {
      const removedIds = removed.map(({id}) => id);
      changeScene(scene => {
        'worklet';
        changeInk(scene, added, removedIds);
      });
    }
    follow({added: markup?.strokes ?? [], removed: []});
    return markup?.followHistory(follow);
  }, [markup, changeScene]);
}

/**
 * A photo that fingers can zoom and pan. `setup` is the {frame, tool} to show,
 * and `markup` holds the ink, if there is any. `testID` is set once it shows.
 */
export default function PhotoCanvas({
  photo,
  setup,
  markup,
  label,
  testID,
  onShown,
}) {
  const viewRef = useRef(null);
  const [screen, setScreen] = useState(null);
  const [isShown, setIsShown] = useState(false);
  const {scale: density} = useWindowDimensions();

  const [nextOrder] = useState(() => markup?.next_order ?? 0);
  const {stage, picture, changeScene} = useStage(
    () => {
      'worklet';
      return createScene(photo, nextOrder);
    },
    action => markup.accept(action),
    () => {
      setIsShown(true);
      onShown?.();
    },
  );
  useInk(markup, changeScene);
  useWheel(viewRef, changeScene);

  useEffect(() => {
    changeScene(scene => {
      'worklet';
      showPhoto(scene, photo);
    });
  }, [changeScene, photo]);

  useEffect(() => {
    if (screen) {
      changeScene(scene => {
        'worklet';
        configure(scene, {...setup, screen, density});
      });
    }
  }, [changeScene, setup, screen, density]);

  function onLayout({nativeEvent: {layout}}) {
    if (layout.width > 0 && layout.height > 0) {
      setScreen(rectOf(layout));
    }
  }

  return (
    <View ref={viewRef} style={styles.fill} onLayout={onLayout}>
      <GestureDetector gesture={useTouches(stage)}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          testID={isShown ? testID : undefined}
          style={styles.fill}>
          <Surface picture={picture} />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1, overflow: 'hidden'}});

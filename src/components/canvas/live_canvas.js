import {SkiaPictureView} from '@shopify/react-native-skia';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {rectOf} from '../../canvas/geometry/rect';
import {configure} from '../../canvas/scene/scene';
import GapNotices from './gap_notices';
import useScene from './use_scene';
import useTouches from './use_touches';
import useWheel from './use_wheel';

/** Joins a scene to its view and its touches. See photo_canvas.js. */
export default function LiveCanvas(props) {
  const {photo, setup, label, testID, style, children} = props;
  const viewRef = useRef(null);
  const [layout, setLayout] = useState(null);
  const {scale: density} = useWindowDimensions();
  const {stage, viewId, changeScene, isShown, gaps} = useScene(props);
  useWheel(viewRef, changeScene);

  useEffect(() => {
    if (layout) {
      const screen = rectOf(layout);
      const origin = {x: layout.x ?? 0, y: layout.y ?? 0};
      changeScene(scene => {
        'worklet';
        configure(scene, {...setup, photo, screen, origin, density});
      });
    }
  }, [changeScene, setup, photo, layout, density]);

  function onLayout({nativeEvent: {layout: next}}) {
    if (next.width > 0 && next.height > 0) {
      setLayout(next);
    }
  }

  const canvas = (
    <View style={styles.fill} onLayout={onLayout}>
      <View
        ref={viewRef}
        accessible
        role="img"
        aria-label={label}
        testID={isShown ? testID : undefined}
        style={styles.fill}>
        {/* iOS would default to P3, and the saved file is sRGB. */}
        <SkiaPictureView
          nativeID={String(viewId)}
          colorSpace="srgb"
          style={styles.fill}
        />
      </View>
      <GapNotices gaps={gaps} />
    </View>
  );

  return (
    <GestureDetector gesture={useTouches(stage)}>
      <View collapsable={false} style={[styles.fill, style]}>
        {children(canvas)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({fill: {flex: 1, overflow: 'hidden'}});

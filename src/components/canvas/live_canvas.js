import {SkiaPictureView} from '@shopify/react-native-skia';
import {reaction} from 'mobx';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {receiveTile} from '../../canvas/photo/tiles';
import {rectOf} from '../../canvas/geometry/rect';
import {configure, createScene, glideToPlace} from '../../canvas/scene/scene';
import {interrupt} from '../../canvas/touch/fingers';
import useInk from './use_ink';
import useStage from './use_stage';
import useTouches from './use_touches';
import useWheel from './use_wheel';

/** Glides to each place that the store asks for. */
function useViewpoint(viewpoint, changeScene) {
  useEffect(() => {
    function follow() {
      const {place} = viewpoint;
      changeScene(scene => {
        'worklet';
        glideToPlace(scene, place);
      });
    }
    return reaction(() => viewpoint?.revision, follow);
  }, [viewpoint, changeScene]);
}

const deliverTile = (changeScene, tile, image) =>
  changeScene(
    scene => {
      'worklet';
      receiveTile(scene, tile, image);
    },
    () => {
      'worklet';
      image?.dispose();
    },
  );

/** Joins a stage to its view, its touches and its store. See photo_canvas.js. */
export default function LiveCanvas({
  photo,
  cutTile,
  setup,
  markup,
  viewpoint = markup?.viewpoint,
  onAction = markup?.accept,
  onFailure,
  label,
  testID,
  style,
  children,
}) {
  const viewRef = useRef(null);
  const [layout, setLayout] = useState(null);
  const [isShown, setIsShown] = useState(false);
  const {scale: density} = useWindowDimensions();

  const [nextId] = useState(() => markup?.next_id ?? 0);
  const firstPlace = viewpoint?.place ?? null;
  const {stage, viewId, changeScene} = useStage(
    () => {
      'worklet';
      return createScene(photo, nextId, firstPlace);
    },
    {
      action: action =>
        action.place ? viewpoint?.accept(action.place) : onAction(action),
      failure: onFailure,
      shown: () => setIsShown(true),
      tileWanted: tile =>
        cutTile(tile).then(
          image => deliverTile(changeScene, tile, image),
          error => {
            changeScene(interrupt);
            onFailure(error);
          },
        ),
    },
  );
  useInk(markup, nextId, changeScene);
  useViewpoint(viewpoint, changeScene);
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
    <View
      ref={viewRef}
      accessible
      role="img"
      aria-label={label}
      testID={isShown ? testID : undefined}
      style={styles.fill}
      onLayout={onLayout}>
      {/* iOS would default to P3, and the saved file is sRGB. */}
      <SkiaPictureView
        nativeID={String(viewId)}
        colorSpace="srgb"
        style={styles.fill}
      />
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

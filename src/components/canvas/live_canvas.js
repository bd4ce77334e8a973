import {SkiaPictureView} from '@shopify/react-native-skia';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {changeInk} from '../../canvas/scene/advance';
import {receiveTile} from '../../canvas/photo/tiles';
import {rectOf} from '../../canvas/geometry/rect';
import {configure, createScene} from '../../canvas/scene/scene';
import {interrupt} from '../../canvas/touch/fingers';
import useStage from './use_stage';
import useTouches from './use_touches';
import useWheel from './use_wheel';

const ordersOf = strokes => strokes.map(({order}) => order);

/** Points cross to the UI thread only once, and never those that it drew itself. */
function useInk(markup, firstOwn, changeScene) {
  useEffect(() => {
    const sent = new Set();
    function follow({added, removed}) {
      const unknown = added.filter(
        stroke => stroke.order < firstOwn && !sent.has(stroke),
      );
      unknown.forEach(stroke => sent.add(stroke));
      const change = {
        unknown,
        added: ordersOf(added),
        removed: ordersOf(removed),
      };
      changeScene(scene => {
        'worklet';
        changeInk(scene, change);
      });
    }
    follow({added: markup?.strokes ?? [], removed: []});
    return markup?.followHistory(follow);
  }, [markup, firstOwn, changeScene]);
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
  onAction = markup?.accept,
  onShown,
  onFailure,
  label,
  testID,
  children,
}) {
  const viewRef = useRef(null);
  const [screen, setScreen] = useState(null);
  const [isShown, setIsShown] = useState(false);
  const {scale: density} = useWindowDimensions();

  const [nextOrder] = useState(() => markup?.next_order ?? 0);
  const {stage, viewId, changeScene} = useStage(
    () => {
      'worklet';
      return createScene(photo, nextOrder);
    },
    {
      action: onAction,
      failure: onFailure,
      shown() {
        setIsShown(true);
        onShown?.();
      },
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
  useInk(markup, nextOrder, changeScene);
  useWheel(viewRef, changeScene);

  useEffect(() => {
    if (screen) {
      changeScene(scene => {
        'worklet';
        configure(scene, {...setup, photo, screen, density});
      });
    }
  }, [changeScene, setup, photo, screen, density]);

  function onLayout({nativeEvent: {layout}}) {
    if (layout.width > 0 && layout.height > 0) {
      setScreen(rectOf(layout));
    }
  }

  return (
    <GestureDetector gesture={useTouches(stage)}>
      <View collapsable={false} style={styles.fill}>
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
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({fill: {flex: 1, overflow: 'hidden'}});

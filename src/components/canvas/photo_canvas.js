import {SkiaPictureView} from '@shopify/react-native-skia';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {rectOf} from '../../canvas/geometry/rect';
import {configure} from '../../canvas/scene/scene';
import {explain} from '../../utils/problem';
import {HOW_TO_REPAIR} from '../../utils/stored_problems';
import Button from '../controls/button';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';
import {FullNotice} from '../controls/notice';
import useScene from './use_scene';
import useTouches from './use_touches';
import useWheel from './use_wheel';

const KEPT = '\nYour edit is kept, and you can still save it.';

const TITLES = {
  'file-missing': 'Image file not found',
  'file-damaged': 'Image file damaged',
};
// In less room than this the words would be cut.
const LEAST_ROOM = {w: 200, h: 140};

const hasRoom = ({rect}) => rect.w >= LEAST_ROOM.w && rect.h >= LEAST_ROOM.h;

/** Says why parts of a page are dark, each in its place: see canvas/photo/gaps.js. */
function GapNotices({gaps}) {
  return gaps.filter(hasRoom).map(({kind, rect: {x, y, w, h}}, index) => (
    <View
      key={index}
      accessible
      role="alert"
      testID="lost-part"
      style={[styles.notice, {left: x, top: y, width: w, height: h}]}>
      <Label bold inBar style={styles.words}>
        {TITLES[kind]}
      </Label>
      <Label inBar size="small" style={styles.words}>
        This part of the page cannot be shown. {HOW_TO_REPAIR}
      </Label>
    </View>
  ));
}

/** Joins a scene to its view and its touches. */
function LiveCanvas(props) {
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
      changeScene(configure, [{...setup, photo, screen, origin, density}]);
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

/**
 * A photo that fingers can zoom and pan. `setup` is the {frame, tool} to show,
 * and `markup` holds the ink, if there is any. `testID` is set once it shows.
 * `children(canvas)` places the canvas among its bars, all in one view with
 * `style`, so that a finger on a bar counts toward a pinch.
 *
 * If a frame or a touch fails, the canvas gives way to a notice, which frees its memory.
 */
export default function PhotoCanvas({children = canvas => canvas, ...props}) {
  const {background} = usePalette();
  const [failure, setFailure] = useState(null);

  if (!failure) {
    return (
      <LiveCanvas {...props} onFailure={setFailure}>
        {children}
      </LiveCanvas>
    );
  }
  const notice = (
    <View style={[styles.fill, {backgroundColor: background}]}>
      <FullNotice
        icon="warning"
        title="The image cannot be shown"
        message={explain(failure) + (props.markup ? KEPT : '')}>
        <Button
          label="Try again"
          testID="canvas-retry"
          onPress={() => setFailure(null)}
        />
      </FullNotice>
    </View>
  );
  return <View style={[styles.fill, props.style]}>{children(notice)}</View>;
}

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
  notice: {
    position: 'absolute',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 24,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // A lost part is the same dark grey in light and dark.
  words: {color: 'white', textAlign: 'center'},
});

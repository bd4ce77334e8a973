import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {explain} from '../../utils/problem';
import Button from '../controls/button';
import usePalette from '../controls/use_palette';
import {FullNotice} from '../controls/notice';
import LiveCanvas from './live_canvas';

const KEPT = '\nYour edit is kept, and you can still save it.';

/**
 * A photo that fingers can zoom and pan. `setup` is the {frame, tool} to show,
 * and `markup` holds the ink, if there is any. `testID` is set once it shows.
 * `children(canvas)` places the canvas among its bars, all in one view with
 * `style`, so that a finger on a bar counts toward a pinch.
 *
 * If a frame fails, the canvas gives way to a notice, which frees its memory.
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

const styles = StyleSheet.create({fill: {flex: 1}});

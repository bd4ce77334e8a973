import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Button from '../controls/button';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';
import {FullNotice} from '../controls/notice';
import {TopHeader} from './editor_header';
import MarkupCanvas from './markup_canvas';

// Narrower than this, bars at the sides would leave the canvas too little.
const LEAST_WIDE_PX = 480;

/** What stands in for an image that is not open. */
const Opening = observer(function Opening({session}) {
  const navigation = useNavigation();
  const palette = usePalette();
  const {failure} = session;

  if (failure) {
    return (
      <FullNotice
        icon="missingImage"
        title={
          failure.isRetryable
            ? 'The image did not open'
            : 'This file cannot be opened'
        }
        message={failure.message}>
        {failure.isRetryable && (
          <Button
            label="Try again"
            testID="editor-retry"
            onPress={() => session.open()}
          />
        )}
        <Button
          label="Close"
          kind={failure.isRetryable ? 'plain' : undefined}
          testID="editor-close"
          onPress={() => navigation.goBack()}
        />
      </FullNotice>
    );
  }
  return (
    <View role="progressbar" aria-label="Opening image" style={styles.progress}>
      <ActivityIndicator size="large" color={palette.accent} />
      <Label tone="muted">Opening image…</Label>
    </View>
  );
});

export default observer(function EditorBody({session}) {
  const [isWide, setIsWide] = useState(false);
  const onLayout = ({nativeEvent: {layout}}) =>
    setIsWide(layout.width > Math.max(layout.height, LEAST_WIDE_PX));

  return (
    <View style={styles.fill} onLayout={onLayout}>
      {session.photo && !session.failure ? (
        <MarkupCanvas session={session} isWide={isWide} />
      ) : (
        <>
          <TopHeader session={session} />
          <Opening session={session} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  progress: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12},
});

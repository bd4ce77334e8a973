import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HOW_TO_REPAIR} from '../../utils/stored_problems';
import {SIZES} from '../../utils/theme';
import PhotoCanvas from '../canvas/photo_canvas';
import Button from '../controls/button';
import Notice from '../controls/notice';
import usePalette from '../controls/use_palette';
import {confirmDeleteItem} from '../sheets/ask';
import {useFooterHeight} from './viewer_footer';

const STILL_HERE = 'Its title and note are still here, under Details.';

/** Deleting is offered only when the file itself is missing or damaged. */
function Failure({viewed, item}) {
  const {kind, message, isRetryable} = viewed.failure;
  const isMissing = kind === 'file-missing';
  return isRetryable ? (
    <Notice icon="warning" title="This image did not open" message={message}>
      <Button
        label="Try again"
        testID="viewer-retry"
        onPress={viewed.openInFull}
      />
    </Notice>
  ) : (
    <Notice
      icon="missingImage"
      title={isMissing ? message : 'This image cannot be shown'}
      message={`${isMissing ? HOW_TO_REPAIR : message} ${STILL_HERE}`}>
      <Button
        label="Delete record"
        kind="danger"
        testID="delete-record"
        onPress={() => confirmDeleteItem(item)}
      />
    </Notice>
  );
}

/** Fills the screen but for a notch and the home bar, whether bars show or not. */
export default observer(function ViewerPicture({viewing}) {
  const {accent} = usePalette();
  const insets = useSafeAreaInsets();
  const bars = {top: SIZES.bar, bottom: useFooterHeight()};
  const {item, viewed} = viewing;
  const pages = viewing.pages(bars);
  // After the canvas's own effects, which make it let go of those images.
  useEffect(() => viewing.releasePassed(pages.list), [viewing, pages]);

  return (
    <View style={[styles.picture, insets]}>
      <PhotoCanvas
        photo={viewed.photo}
        setup={{pages}}
        viewpoint={viewing.viewpoint}
        label={item.title}
        testID="viewer-canvas"
        cutTile={viewing.cutTile}
        onAction={viewing.accept}
      />
      {!viewed.photo.overview && (
        <View style={styles.over}>
          <View>
            {viewed.failure ? (
              <Failure viewed={viewed} item={item} />
            ) : (
              <ActivityIndicator
                size="large"
                color={accent}
                aria-label="Opening image"
              />
            )}
          </View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  picture: {position: 'absolute'},
  // A swipe above or below the notice still reaches the canvas.
  over: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});

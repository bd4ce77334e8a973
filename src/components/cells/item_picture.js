import {Image, StyleSheet, View} from 'react-native';
import {thumbnailFrame} from '../../canvas/output/sizes';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import usePalette from '../controls/use_palette';
import {useStoredUri} from './use_stored_uri';

// Taller than wide, as most screenshots are.
const FRAME = {width: 80, height: 102};
const LINK_SIDE = 56;

/** All of an image's thumbnail, as large as fits, in the middle of the frame. */
function fitted(image) {
  const {w, h} = thumbnailFrame(image);
  const ratio = w / h;
  const fittedWidth = Math.min(FRAME.width, FRAME.height * ratio);
  return {
    width: fittedWidth,
    height: fittedWidth / ratio,
    marginHorizontal: (FRAME.width - fittedWidth) / 2,
  };
}

/** An image's whole thumbnail, or the mark of a link. */
export default function ItemPicture({item: {image}}) {
  const {input, divider} = usePalette();
  const uri = useStoredUri(image?.thumbPath);
  return (
    <View
      testID="item-picture"
      style={[
        image ? [styles.outline, fitted(image)] : styles.link,
        {backgroundColor: input, borderColor: divider},
      ]}>
      {!image && <Icon name="link" size={26} tone="accent" />}
      {uri && (
        <Image
          // On iOS a reused Image shows its last picture until the next has loaded.
          key={uri}
          source={{uri}}
          resizeMode="contain"
          fadeDuration={0}
          testID="thumbnail"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {borderWidth: 1},
  link: {
    width: LINK_SIDE,
    height: LINK_SIDE,
    marginHorizontal: (FRAME.width - LINK_SIDE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.radius,
  },
});

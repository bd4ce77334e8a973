import {Image, StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import usePalette from '../controls/use_palette';
import {useStoredUri} from './use_stored_uri';

// Taller than wide, as most screenshots are.
const FRAME = {width: 80, height: 102};
// Past this, a thumbnail shows only one end of its image.
const LONGEST_RATIO = 3;

/** The size at which all of an image's thumbnail fits the frame. */
function fittedSize({width, height}) {
  const ratio = Math.min(
    Math.max(width / height, 1 / LONGEST_RATIO),
    LONGEST_RATIO,
  );
  const fittedWidth = Math.min(FRAME.width, FRAME.height * ratio);
  return {width: fittedWidth, height: fittedWidth / ratio};
}

/** An image's whole thumbnail, or the mark of a link. */
export default function ItemPicture({item: {image}}) {
  const {input, divider} = usePalette();
  const uri = useStoredUri(image?.thumbPath);
  const colors = {backgroundColor: input, borderColor: divider};
  return (
    <View style={styles.frame}>
      {image ? (
        <Image
          source={uri ? {uri} : undefined}
          resizeMode="contain"
          fadeDuration={0}
          testID="thumbnail"
          style={[styles.thumbnail, colors, fittedSize(image)]}
        />
      ) : (
        <View style={[styles.link, colors]}>
          <Icon name="link" size={26} tone="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {...FRAME, alignItems: 'center', justifyContent: 'center'},
  thumbnail: {borderWidth: 1, borderRadius: 4},
  link: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.radius,
  },
});

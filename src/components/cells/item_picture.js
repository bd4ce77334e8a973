import {Image, StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import usePalette from '../controls/use_palette';
import {useStoredUri} from './use_stored_uri';

/** An image's thumbnail, or the mark of a link. */
export default function ItemPicture({item}) {
  const palette = usePalette();
  const uri = useStoredUri(item.image?.thumbPath);
  return (
    <View
      style={[
        styles.tile,
        {backgroundColor: palette.input, borderColor: palette.divider},
      ]}>
      {item.link && <Icon name="link" size={26} tone="accent" />}
      {uri && (
        <Image
          key={uri}
          source={{uri}}
          fadeDuration={0}
          testID="thumbnail"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: SIZES.radius,
    overflow: 'hidden',
  },
});

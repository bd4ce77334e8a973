import {useEffect, useMemo, useState} from 'react';
import {
  Image,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  thumbnailAreaOf,
  thumbnailPositionOf,
} from '../../canvas/output/thumbnail';
import Archive from '../../stores/Archive';
import usePalette from '../controls/use_palette';

// Any larger, and a thumbnail would blur.
const WHOLE_SIDE = 220;
const FLATTEST = 0.2;

/** An address for an `<Image>`; null until it is ready, or if the file is gone. */
export function useStoredUri(path) {
  // New for each change of path, so that a recycled row, which still has the
  // last item's state, shows neither its picture nor a released address.
  const request = useMemo(() => ({path}), [path]);
  const [answer, setAnswer] = useState(null);

  useEffect(() => {
    let isWanted = true;
    // A cell's words take one frame and its picture the next, so neither is long.
    const loan = new Promise(requestAnimationFrame)
      .then(() => isWanted && Archive.openImageUri(request.path))
      .catch(() => null);
    loan.then(file => isWanted && file && setAnswer({request, uri: file.uri}));
    return () => {
      isWanted = false;
      loan.then(file => file && file.release());
    };
  }, [request]);

  return answer?.request === request ? answer.uri : null;
}

/** Where a thumbnail lies in a place that is `ratio` times as tall as wide. */
function placeIn(ratio, image) {
  const {w, h} = thumbnailAreaOf(image);
  const height = Math.max(100, (100 * h) / w / ratio);
  const top = (100 - height) * thumbnailPositionOf(image);
  return {top: `${top}%`, height: `${height}%`};
}

/**
 * An image's thumbnail, as wide as its place. One that is taller fills it with
 * the part that matters, and any other shows whole.
 */
export default function ItemPicture({image, ratio, style}) {
  const {input, divider} = usePalette();
  const uri = useStoredUri(image.thumbPath);
  return (
    <View
      testID="item-picture"
      style={[
        styles.place,
        {aspectRatio: 1 / ratio, backgroundColor: input, borderColor: divider},
        style,
      ]}>
      <Image
        // On iOS a reused Image shows its last picture until the next has loaded.
        key={Platform.OS === 'ios' ? uri : null}
        source={uri ? {uri} : undefined}
        resizeMode="contain"
        fadeDuration={0}
        style={[styles.image, placeIn(ratio, image)]}
      />
    </View>
  );
}

/** All of a thumbnail, in its own shape. */
export function WholePicture({image}) {
  const {w, h} = thumbnailAreaOf(image);
  const ratio = Math.max(FLATTEST, Math.min(h / w, image.height / image.width));
  const side = Math.min(WHOLE_SIDE, useWindowDimensions().height / 3);
  const width = side / Math.max(1, ratio);
  return <ItemPicture image={image} ratio={ratio} style={{width}} />;
}

const styles = StyleSheet.create({
  place: {borderWidth: 1, borderRadius: 8, overflow: 'hidden'},
  image: {position: 'absolute', width: '100%'},
});

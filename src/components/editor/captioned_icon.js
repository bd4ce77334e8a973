import {StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';

/** As in the system's tab bars, it has one size. */
export const Caption = props => (
  <Label
    numberOfLines={1}
    allowFontScaling={false}
    style={styles.caption}
    {...props}
  />
);

/** The face of a toolbar's button. */
export default function CaptionedIcon({name, caption, isChosen}) {
  const {accent} = usePalette();
  const tone = isChosen ? 'on_accent' : 'text';
  return (
    <View style={[styles.face, isChosen && {backgroundColor: accent}]}>
      <Icon name={name} tone={tone} />
      <Caption tone={tone}>{caption}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: SIZES.radius,
  },
  // Seven of these fit across the narrowest phone.
  caption: {fontSize: 11},
});

import {StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Label from '../controls/label';

export default function SheetHeading({title, message}) {
  return (
    <View style={styles.heading}>
      <Label size="title" role="heading" inBar>
        {title}
      </Label>
      {message ? <Label tone="muted">{message}</Label> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 6, paddingHorizontal: SIZES.gutter, paddingVertical: 10},
});

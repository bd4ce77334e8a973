import {ScrollView, StyleSheet} from 'react-native';
import Notice from '../controls/notice';

/** A notice that fills its screen, and scrolls when large text needs it. */
export default function FullNotice({style, ...props}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style]}>
      <Notice {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});

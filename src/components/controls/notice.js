import {ScrollView, StyleSheet, View} from 'react-native';
import Icon from './icon';
import Label from './label';

/** An empty or failed state. The children are the buttons that lead on. */
export default function Notice({icon, title, message, children}) {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={44} tone="accent" />
      <Label size="title" role="heading" style={styles.centred}>
        {title}
      </Label>
      {message && (
        <Label tone="muted" style={styles.centred}>
          {message}
        </Label>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** A notice that fills its screen, and scrolls when large text needs it. */
export function FullNotice({style, ...props}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style]}>
      <Notice {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: 32,
  },
  centred: {textAlign: 'center'},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 10,
    marginTop: 8,
  },
  content: {flexGrow: 1},
});

import {StyleSheet, View} from 'react-native';
import Label from '../controls/label';
import ErrorText from './error_text';
import {useKeepInView} from './form_scroll';

/** A label, a control and its refusal. The form keeps a current field in view. */
export default function Field({label, error, isCurrent, children}) {
  const onLayout = useKeepInView({isCurrent, isRefused: Boolean(error)});
  return (
    <View style={styles.field} onLayout={onLayout}>
      <Label size="small" tone="muted" bold>
        {label}
      </Label>
      {children}
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 6}});

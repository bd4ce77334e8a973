import {StyleSheet, View} from 'react-native';
import Label from '../controls/label';
import ErrorText from './error_text';
import {useKeepInView} from './form_scroll';

/** A label, a control and its error. The form shows it while focused or refused. */
export default function Field({label, error, isFocused, refusal, children}) {
  const onLayout = useKeepInView({isFocused, refusal});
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

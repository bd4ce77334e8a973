import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Button from '../controls/button';
import ProgressBar from '../controls/progress_bar';
import Banner from './banner';

/** How far "Save the rest" is, and the way to stop it. */
export default observer(function BatchProgress({batch}) {
  const {edits, done_count, is_stopped} = batch;
  const total = edits.length;
  return (
    <Banner
      title={`Saving the rest: ${Math.min(done_count + 1, total)} of ${total}`}>
      <View style={styles.bar}>
        <ProgressBar share={done_count / total} label="Images saved" />
      </View>
      <Button
        kind="plain"
        label="Stop"
        busy={is_stopped}
        testID="save-stop"
        onPress={() => batch.stop()}
      />
    </Banner>
  );
});

const styles = StyleSheet.create({bar: {flex: 1}});

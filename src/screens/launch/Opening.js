import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Button from '../../components/controls/button';
import FullNotice from '../../components/frame/full_notice';
import Launch from '../../stores/Launch';
import {explain} from '../../utils/problem';

const TITLES = {
  'already-open': 'Open in another tab',
  damaged: 'The archive is damaged',
  missing: 'The archive’s index is missing',
  newer: 'This app needs an update',
};

/** Continues the launch screen, or says why the archive did not open. */
export default observer(function Opening() {
  const {problem} = Launch;
  return (
    problem && (
      <SafeAreaView style={styles.fill}>
        <FullNotice
          icon="warning"
          title={TITLES[problem.kind] ?? 'The archive could not be opened'}
          message={explain(problem)}>
          <Button label="Try again" onPress={() => Launch.open()} />
        </FullNotice>
      </SafeAreaView>
    )
  );
});

const styles = StyleSheet.create({fill: {flex: 1}});

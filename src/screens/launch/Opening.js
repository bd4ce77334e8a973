import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Button from '../../components/controls/button';
import ProgressBar from '../../components/controls/progress_bar';
import {FullNotice} from '../../components/controls/notice';
import {restoreBackup} from '../../components/settings/backup_actions';
import Launch from '../../stores/Launch';
import {explain} from '../../utils/problem';

const TITLES = {
  'already-open': 'Open in another tab',
  damaged: 'The archive is damaged',
  missing: 'The archive’s index is missing',
  newer: 'This app needs an update',
};

const UPDATING = 'Updating your archive';

const Migration = ({progress}) => (
  <FullNotice
    icon="archive"
    title={UPDATING}
    message="This happens once, and nothing is lost if it is interrupted.">
    <View style={styles.bar}>
      <ProgressBar share={progress} label={UPDATING} />
    </View>
  </FullNotice>
);

const WAY_OUT =
  'If you have a backup, restore it. This archive is then set aside, not deleted.';

const Failure = ({problem, canRestore}) => (
  <FullNotice
    icon="warning"
    title={TITLES[problem.kind] ?? 'The archive could not be opened'}
    message={canRestore ? `${explain(problem)} ${WAY_OUT}` : explain(problem)}>
    {canRestore && (
      <Button
        icon="restore"
        label="Restore a backup"
        testID="restore"
        onPress={() => restoreBackup()}
      />
    )}
    <Button
      kind={canRestore ? 'plain' : 'primary'}
      label="Try again"
      onPress={() => Launch.open()}
    />
  </FullNotice>
);

/** Continues the launch screen, or says why the archive is not open yet. */
export default observer(function Opening() {
  const {problem, progress} = Launch;
  return (
    <SafeAreaView style={styles.fill}>
      {problem && (
        <Failure problem={problem} canRestore={Launch.needs_restore} />
      )}
      {progress !== null && <Migration progress={progress} />}
    </SafeAreaView>
  );
});

const styles = StyleSheet.create({fill: {flex: 1}, bar: {width: 220}});

import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Button from '../../components/controls/button';
import ProgressBar from '../../components/controls/progress_bar';
import {FullNotice} from '../../components/controls/notice';
import {backUp, restoreBackup} from '../../components/settings/backup_actions';
import {ask, attempt} from '../../components/sheets/ask';
import Launch from '../../stores/Launch';
import {explain} from '../../utils/problem';

const TITLES = {
  'already-open': 'Open in another tab',
  damaged: 'The archive is damaged',
  missing: 'The archive’s database is missing',
  newer: 'This app needs an update',
};

const UPDATING = 'Updating your archive';

const Migration = ({progress}) => (
  <FullNotice
    icon="archive"
    title={UPDATING}
    message="This happens once, and nothing is lost if it is interrupted.">
    <View style={styles.column}>
      <ProgressBar share={progress} label={UPDATING} />
    </View>
  </FullNotice>
);

const WAY_ON =
  'If you restore a backup or start empty, this archive is set aside, not deleted.';

const confirmStartingEmpty = () =>
  ask({
    title: 'Start with an empty archive?',
    message:
      'This archive is set aside whole, and the app no longer shows what is in it. It takes up space until you remove it in Settings.',
    choices: [
      {
        id: 'start',
        label: 'Start empty',
        kind: 'danger',
        testID: 'start-empty-confirm',
        action: () => attempt('Nothing was set aside', Launch.startEmpty()),
      },
    ],
  });

const Failure = ({problem, canSetAside}) => (
  <FullNotice
    icon="warning"
    title={TITLES[problem.kind] ?? 'The archive could not be opened'}
    message={canSetAside ? `${explain(problem)} ${WAY_ON}` : explain(problem)}>
    <View style={styles.column}>
      {canSetAside && (
        <Button
          label="Restore a backup"
          testID="restore"
          onPress={restoreBackup}
        />
      )}
      {problem.kind === 'damaged' && (
        <Button
          kind="plain"
          label="Back up what can be read"
          testID="back-up"
          onPress={backUp}
        />
      )}
      {canSetAside && (
        <Button
          kind="plain"
          label="Start empty"
          testID="start-empty"
          onPress={confirmStartingEmpty}
        />
      )}
      <Button
        kind={canSetAside ? 'plain' : 'primary'}
        label="Try again"
        onPress={() => Launch.open()}
      />
    </View>
  </FullNotice>
);

/** Continues the launch screen, or says why the archive is not open yet. */
export default observer(function Opening() {
  const {problem, progress} = Launch;
  return (
    <SafeAreaView style={styles.fill}>
      {problem && (
        <Failure problem={problem} canSetAside={Launch.can_set_aside} />
      )}
      {progress !== null && <Migration progress={progress} />}
    </SafeAreaView>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {width: 256, gap: 8},
});

import {observer} from 'mobx-react-lite';
import {useEffect, useEffectEvent} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Button from '../controls/button';
import ProgressBar from '../controls/progress_bar';
import usePalette from '../controls/use_palette';
import {SheetFrame, SheetHeading, useSheet} from '../sheets/sheet';
import {describeOffer, questionOf} from './backup_words';
import RestoreLists from './restore_lists';

const KEEP_OPEN = 'Keep the app open until it is done.';
const WORDS = {
  packing: {title: 'Backing up', message: KEEP_OPEN},
  saving: {title: 'Saving the backup', message: KEEP_OPEN},
  reading: {title: 'Checking the backup', message: 'Nothing is changed yet.'},
  restoring: {title: 'Restoring', message: KEEP_OPEN},
};

const Progress = observer(function Progress({job, label}) {
  const {accent} = usePalette();
  return (
    <View style={styles.progress}>
      {job.stage === 'saving' ? (
        // The system writes the file, and does not say how far it is.
        <ActivityIndicator color={accent} />
      ) : (
        <ProgressBar share={job.percent / 100} label={label} />
      )}
    </View>
  );
});

/** Shows a BackupJob from its start to its end, and then closes. */
export default observer(function BackupSheet({payload: {job, run}}) {
  const sheet = useSheet();
  // Not before: iOS could not put its dialog over a sheet that is still coming.
  const start = useEffectEvent(() => sheet.closeAfter(run));
  useEffect(() => {
    if (sheet.isShown) {
      start();
    }
  }, [sheet.isShown]);

  const {offer, choice} = job;
  const isAsking = job.stage === 'asking';
  const {note, canAdd, ...words} = isAsking
    ? describeOffer(offer, choice)
    : WORDS[job.stage];

  // A stray touch may dismiss a question, but not minutes of work.
  function onRequestClose() {
    if (job.stage === 'asking') {
      job.cancel();
    }
    return false;
  }

  return (
    <SheetFrame {...sheet.frameProps} onRequestClose={onRequestClose}>
      <SheetHeading {...words} />
      {isAsking && (
        <RestoreLists {...{offer, note, choice}} onChoose={job.choose} />
      )}
      <View style={styles.controls}>
        {!isAsking && <Progress job={job} label={words.title} />}
        {canAdd && (
          <Button
            label="Restore"
            disabled={!questionOf(offer, choice)}
            testID="restore-confirm"
            onPress={() => job.confirm()}
          />
        )}
        <Button
          kind="plain"
          label={isAsking && !canAdd ? 'OK' : 'Cancel'}
          busy={job.is_cancelled && !isAsking}
          disabled={job.stage === 'saving'}
          testID="sheet-cancel"
          onPress={() => job.cancel()}
        />
      </View>
    </SheetFrame>
  );
});

const styles = StyleSheet.create({
  controls: {gap: 8, padding: SIZES.gutter},
  // As tall as the button that takes its place, so Cancel stays where it is.
  progress: {height: SIZES.target, justifyContent: 'center'},
});

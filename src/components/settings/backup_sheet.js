import {observer} from 'mobx-react-lite';
import {useEffect, useEffectEvent} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Button from '../controls/button';
import ProgressBar from '../controls/progress_bar';
import usePalette from '../controls/use_palette';
import {SheetFrame, SheetHeading, useSheet} from '../sheets/sheet';
import RestoreQuestion from './restore_question';

const KEEP_OPEN = 'Keep the app open until it is done.';
const WORDS = {
  packing: {title: 'Backing up', message: KEEP_OPEN},
  saving: {title: 'Saving the backup', message: KEEP_OPEN},
  reading: {title: 'Checking the backup', message: 'Nothing is changed yet.'},
  restoring: {title: 'Restoring', message: KEEP_OPEN},
};

const Progress = observer(function Progress({job}) {
  const {accent} = usePalette();
  const words = WORDS[job.stage];
  // The system writes the file, and neither says how far it is nor stops.
  const isSaving = job.stage === 'saving';
  return (
    <>
      <SheetHeading {...words} />
      <View style={styles.controls}>
        <View style={styles.progress}>
          {isSaving ? (
            <ActivityIndicator color={accent} />
          ) : (
            <ProgressBar share={job.percent / 100} label={words.title} />
          )}
        </View>
        <Button
          kind="plain"
          label="Cancel"
          busy={job.is_cancelled}
          disabled={isSaving}
          testID="sheet-cancel"
          onPress={() => job.cancel()}
        />
      </View>
    </>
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

  // A stray touch may dismiss a question, but not minutes of work.
  function onRequestClose() {
    if (job.stage === 'asking') {
      job.cancel();
    }
    return false;
  }

  return (
    <SheetFrame {...sheet.frameProps} onRequestClose={onRequestClose}>
      {job.stage === 'asking' ? (
        <RestoreQuestion
          offer={job.offer}
          onConfirm={job.confirm}
          onCancel={() => job.cancel()}
        />
      ) : (
        <Progress job={job} />
      )}
    </SheetFrame>
  );
});

const styles = StyleSheet.create({
  controls: {gap: 8, padding: SIZES.gutter},
  progress: {height: SIZES.target, justifyContent: 'center'},
});

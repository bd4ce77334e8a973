import {observer} from 'mobx-react-lite';
import {useEffect, useEffectEvent} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Button from '../controls/button';
import ProgressBar from '../controls/progress_bar';
import usePalette from '../controls/use_palette';
import {SheetFrame, SheetHeading, useSheet} from '../sheets/sheet';
import {SheetScroll} from '../sheets/sheet_scroll';
import {describeOffer} from './backup_words';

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

function Answers({job}) {
  const hasChoice = job.offer.newerThere.length > 0;
  return (
    <>
      <Button
        label={hasChoice ? 'Restore and take newer' : 'Restore'}
        testID="restore-confirm"
        onPress={() => job.confirm({takesNewer: true})}
      />
      {hasChoice && (
        <Button
          kind="plain"
          label="Restore but keep mine"
          testID="restore-keep-mine"
          onPress={() => job.confirm({takesNewer: false})}
        />
      )}
    </>
  );
}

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

  const isAsking = job.stage === 'asking';
  const {canRestore, ...words} = isAsking
    ? describeOffer(job.offer)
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
      <SheetScroll>
        <SheetHeading {...words} />
        <View style={styles.controls}>
          {!isAsking && <Progress job={job} label={words.title} />}
          {canRestore && <Answers job={job} />}
          <Button
            kind="plain"
            label={isAsking && !canRestore ? 'OK' : 'Cancel'}
            busy={job.is_cancelled && !isAsking}
            disabled={job.stage === 'saving'}
            testID="sheet-cancel"
            onPress={() => job.cancel()}
          />
        </View>
      </SheetScroll>
    </SheetFrame>
  );
});

const styles = StyleSheet.create({
  controls: {gap: 8, padding: SIZES.gutter},
  // As tall as the button that takes its place, so Cancel stays where it is.
  progress: {height: SIZES.target, justifyContent: 'center'},
});

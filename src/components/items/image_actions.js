import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Editor from '../../stores/Editor';
import Button from '../controls/button';
import Label from '../controls/label';
import ProgressBar from '../controls/progress_bar';
import SwitchRow from '../forms/switch_row';
import SaveButton from './save_button';

const othersOf = count =>
  count > 1 ? `the other ${count} images` : 'the other image';

const partUnderWay = ({done, total}) =>
  `Saving part ${Math.min(done + 1, total)} of ${total}…`;

const SecondButton = observer(function SecondButton({session, canStop}) {
  if (canStop) {
    return (
      <Button
        kind="plain"
        label="Stop"
        testID="save-stop"
        onPress={() => session.stopSaving()}
      />
    );
  }
  return (
    session.replaces_image && (
      <Button
        kind="plain"
        label="Save a copy"
        disabled={session.is_saving}
        testID="save-copy"
        style={styles.copy}
        onPress={() => session.save({asCopy: true})}
      />
    )
  );
});

/** The ways to save an image: alone, with those behind it, or as a copy. */
export default observer(function ImageActions({session}) {
  const {is_saving, replaces_image, encoding} = session;
  const [savesRest, setSavesRest] = useState(false);
  const restCount = Editor.position?.rest.length;
  const progress = is_saving ? encoding.progress : null;

  return (
    <>
      {restCount > 0 && (
        <SwitchRow
          label={`Save ${othersOf(restCount)} too`}
          hint="Unmarked, into the same category"
          value={savesRest}
          disabled={is_saving}
          testID="save-rest"
          onChange={setSavesRest}
        />
      )}
      {replaces_image && (
        <Label size="small" tone="muted" inBar>
          Saving replaces the image for good. A copy keeps both.
        </Label>
      )}
      {progress && (
        <ProgressBar
          share={progress.done / progress.total}
          label="Parts saved"
        />
      )}
      <SaveButton
        edit={session}
        save={savesRest ? Editor.saveWithRest : session.save}
        label={replaces_image ? 'Replace' : undefined}
        busyLabel={progress ? partUnderWay(progress) : undefined}>
        <SecondButton session={session} canStop={Boolean(progress)} />
      </SaveButton>
    </>
  );
});

const styles = StyleSheet.create({copy: {flex: 1}});

import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {clamp} from '../../canvas/geometry/rect';
import Editor from '../../stores/Editor';
import {listOf} from '../../utils/format';
import {quoted} from '../../utils/isolate';
import Button from '../controls/button';
import Label from '../controls/label';
import ProgressBar from '../controls/progress_bar';
import SwitchRow from '../forms/switch_row';
import SaveButton from './save_button';

const othersOf = count =>
  count > 1 ? `the other ${count} images` : 'the other image';

const partUnderWay = ({done, total}) => `Saving part ${done + 1} of ${total}…`;

/** What saving over the stored item does to it. */
function describeReplacement({item, draft, markup: {crop, bounds}, replaced}) {
  const kept = crop && (crop.w * crop.h) / (bounds.w * bounds.h);
  const subject = draft.isChanged('title') ? ` of ${quoted(item.title)}` : '';
  const loss = crop
    ? `, and the crop cuts off ${clamp(Math.round(100 - 100 * kept), 1, 99)}% of the image`
    : '';
  return `Saving replaces the ${listOf(replaced)}${subject} for good${loss}. A copy keeps both.`;
}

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
    session.replaced.length > 0 && (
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
  const {is_saving, encoding} = session;
  const replaces = session.replaced.length > 0;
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
      {replaces && (
        <Label size="small" tone="muted" inBar>
          {describeReplacement(session)}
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
        label={replaces ? 'Replace' : undefined}
        busyLabel={progress ? partUnderWay(progress) : undefined}>
        <SecondButton session={session} canStop={Boolean(progress)} />
      </SaveButton>
    </>
  );
});

const styles = StyleSheet.create({copy: {flex: 1}});

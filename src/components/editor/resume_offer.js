import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import Editor from '../../stores/Editor';
import {listOf} from '../../utils/format';
import {quoted} from '../../utils/isolate';
import Button from '../controls/button';
import {ask} from '../sheets/ask';
import {Banner, BatchProgress} from './banners';

const danger = (id, label) => ({id, label, kind: 'danger', testID: id});

function subjectOf(records) {
  const [{form, item}] = records;
  if (records.length > 1) {
    const isOneKind = records.every(each => each.form === form && !each.item);
    return `${records.length} ${isOneKind ? form : 'edit'}s were`;
  }
  if (item) {
    return `Changes to ${quoted(item.title)} were`;
  }
  return form === 'image' ? 'An image was' : 'A link was';
}

function whatWasKept(records) {
  const marked = records.filter(record => record.marked);
  const titles = listOf(marked.map(({item}) => quoted(item.title)));
  const which =
    records.length > 1
      ? `${titles} ${marked.length > 1 ? 'look' : 'looks'}`
      : 'the image looks';
  const sentences = [
    marked.length > 0 &&
      `Your marks and crop were not saved, so ${which} as before.`,
    records.some(({typed}) => typed?.title || typed?.note) &&
      'What you typed was kept.',
    records.some(({file}) => file) &&
      'You can go on. Marks and crop were not kept.',
  ];
  return (
    sentences.filter(Boolean).join(' ') || 'You can go on where you left off.'
  );
}

// The first can go alone, since it may be what ran the app out of memory.
async function offerToDiscard(records) {
  const count = records.length;
  const answer = await ask({
    title: 'Discard unsaved work?',
    message: records.some(({file}) => file)
      ? 'Only this app’s copy goes, with anything that you typed.'
      : 'Your saved items stay as they are.',
    choices:
      count > 1
        ? [
            danger('discard-first', 'Discard only the first'),
            danger('discard', `Discard all ${count}`),
          ]
        : [danger('discard', 'Discard')],
  });
  if (answer) {
    Editor.offer.discard(answer === 'discard' ? records : [records[0]]);
  }
}

/** Offers to go on with the work that a kill or a failure left unsaved. */
export default observer(function ResumeOffer() {
  const {batch, offer, resume} = Editor;
  const {records} = offer;
  // Nothing can be resumed until a batch is done, so that takes its place.
  if (batch) {
    return <BatchProgress batch={batch} />;
  }
  return (
    records.length > 0 && (
      <Banner
        title={`${subjectOf(records)} not saved`}
        message={whatWasKept(records)}>
        <Button
          kind="plain"
          label="Discard…"
          testID="resume-discard"
          style={styles.button}
          onPress={() => offerToDiscard(records)}
        />
        <Button
          label="Continue"
          testID="resume-edit"
          style={styles.button}
          onPress={() => resume()}
        />
      </Banner>
    )
  );
});

const styles = StyleSheet.create({button: {flexGrow: 1}});

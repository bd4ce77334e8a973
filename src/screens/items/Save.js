import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import FormScroll from '../../components/forms/form_scroll';
import Page from '../../components/frame/page';
import BackArrow from '../../components/header/back_arrow';
import ItemFields from '../../components/items/item_fields';
import OutputSummary from '../../components/items/output_summary';
import SaveButton from '../../components/items/save_button';
import {useLeaveGuard} from '../../components/items/use_leave_guard';
import Editor from '../../stores/Editor';
import ItemDraft, {draftSnapshot} from '../../stores/models/ItemDraft';

const SaveForm = observer(function SaveForm({draft, session, navigation}) {
  // An image's draft belongs to its edit, and is there on coming back.
  useLeaveGuard(draft, () => Boolean(session));

  function showArchive() {
    Keyboard.dismiss();
    // Archive has just rendered the item. Leaving too would make one long task.
    setTimeout(() => navigation.popTo('Tabs', {screen: 'Archive'}), 0);
  }

  return (
    <Page
      title={`Save ${draft.type}`}
      left={<BackArrow />}
      footer={
        <SaveButton
          draft={draft}
          // The keyboard may hide the choice of parts.
          label={
            session?.part_count > 1
              ? `Save ${session.part_count} parts`
              : undefined
          }
          progress={session?.progress}
          save={session ? session.save : draft.save}
          onSaved={showArchive}
        />
      }>
      <FormScroll>
        <ItemFields draft={draft} />
        {session && <OutputSummary session={session} />}
      </FormScroll>
    </Page>
  );
});

const SaveImage = observer(function SaveImage({navigation}) {
  const {session} = Editor;
  return (
    session && (
      <SaveForm
        draft={session.draft}
        session={session}
        navigation={navigation}
      />
    )
  );
});

function SaveLink({navigation}) {
  const [draft] = useState(() =>
    ItemDraft.create(draftSnapshot({type: 'link'})),
  );
  return <SaveForm draft={draft} navigation={navigation} />;
}

export default function Save({route, navigation}) {
  const Form = route.params.type === 'image' ? SaveImage : SaveLink;
  return <Form navigation={navigation} />;
}

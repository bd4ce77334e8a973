import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import FormScroll from '../../components/forms/form_scroll';
import Page from '../../components/frame/page';
import {BackArrow} from '../../components/header/header_bar';
import EncodingSummary from '../../components/items/encoding_summary';
import ImageActions from '../../components/items/image_actions';
import ItemFields from '../../components/items/item_fields';
import Editor from '../../stores/Editor';

/** An image's Save sheet. Going back keeps the edit and what was typed. */
export default observer(function Save({navigation}) {
  const [session] = useState(Editor.session);
  const {encoding, is_saving} = session;
  useEffect(() => session.encodeAhead(), [session]);
  // The state is read again, since a saved edit leaves before the next render.
  usePreventRemove(is_saving, ({data}) => {
    if (!session.is_saving) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <Page
      title={session.item ? 'Save changes' : 'Save image'}
      left={<BackArrow />}
      footer={<ImageActions session={session} />}>
      <FormScroll>
        <EncodingSummary encoding={encoding} disabled={is_saving} />
        <ItemFields edit={session} />
      </FormScroll>
    </Page>
  );
});

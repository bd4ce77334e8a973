import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {WholePicture} from '../../components/cells/item_picture';
import Button from '../../components/controls/button';
import FormScroll, {FormPicture} from '../../components/forms/form_scroll';
import Page from '../../components/frame/page';
import {BackArrow} from '../../components/header/header_bar';
import IconButton from '../../components/header/icon_button';
import ItemFacts from '../../components/items/item_facts';
import ItemFields from '../../components/items/item_fields';
import {openLink} from '../../components/items/open_link';
import SaveButton from '../../components/items/save_button';
import {useEdit} from '../../components/items/use_edit';
import {useItem} from '../../components/items/use_item';
import ShareButton from '../../components/sharing/share_button';
import {confirmDeleteItem} from '../../components/sheets/ask';

export default observer(function Detail() {
  const edit = useEdit();
  const stored = useItem(edit.item.id);
  const item = stored ?? edit.item;
  // Sharing sends the address on show, as opening does.
  const link = item.link && edit.draft.link;
  // Only from the top: closing would take the forms above along.
  const isGone = useIsFocused() && stored === null;

  useEffect(() => {
    if (isGone) {
      edit.cancel();
    } else if (stored) {
      edit.draft.catchUp(stored);
    }
  }, [edit, stored, isGone]);

  return (
    <Page
      title="Details"
      left={<BackArrow />}
      right={
        <>
          <ShareButton
            item={{...item, link}}
            disabled={item.type === 'link' && !link}
          />
          <IconButton
            icon="delete"
            tone="danger"
            label="Delete"
            testID="delete"
            onPress={() => confirmDeleteItem(item)}
          />
        </>
      }
      footer={<SaveButton edit={edit} />}>
      <FormScroll>
        {item.image && (
          <FormPicture>
            <WholePicture image={item.image} />
          </FormPicture>
        )}
        {item.link && (
          <Button
            kind="plain"
            icon="open"
            label="Open in browser"
            testID="open-link"
            onPress={() => openLink(item, edit.draft)}
          />
        )}
        <ItemFields edit={edit} />
        <ItemFacts item={item} draft={edit.draft} />
      </FormScroll>
    </Page>
  );
});

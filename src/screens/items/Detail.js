import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {View} from 'react-native';
import FactRow from '../../components/cells/fact_row';
import {WholePicture} from '../../components/cells/item_picture';
import Button from '../../components/controls/button';
import FormScroll, {FormPicture} from '../../components/forms/form_scroll';
import Page from '../../components/frame/page';
import {BackArrow} from '../../components/header/header_bar';
import IconButton from '../../components/header/icon_button';
import ItemFields from '../../components/items/item_fields';
import SaveButton from '../../components/items/save_button';
import {useEdit} from '../../components/items/use_edit';
import {useItem} from '../../components/items/use_item';
import ShareButton from '../../components/sharing/share_button';
import {attemptOpening, confirmDeleteItem} from '../../components/sheets/ask';
import {formatBytes, formatMoment, formatSize} from '../../utils/format';
import {isolate} from '../../utils/isolate';

/** What cannot be edited. A link's facts are those of the address on show. */
const ItemFacts = observer(function ItemFacts({item, draft}) {
  const {image, link, createdAt} = item;
  const shown = draft.link;
  const lastOpenedAt =
    draft.last_opened_at ?? (shown?.url === link?.url && item.lastOpenedAt);
  return (
    <View>
      {image && (
        <>
          <FactRow name="Format" value={image.format.toUpperCase()} />
          <FactRow name="File size" value={formatBytes(image.bytes)} />
          <FactRow name="Dimensions" value={formatSize(image)} />
        </>
      )}
      {link && (
        <>
          <FactRow name="Domain" value={isolate(shown?.domain ?? '—')} />
          <FactRow
            name="Last opened"
            value={lastOpenedAt ? formatMoment(lastOpenedAt) : 'Never'}
          />
        </>
      )}
      <FactRow name="Saved" value={formatMoment(createdAt)} />
    </View>
  );
});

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
            onPress={() => attemptOpening(edit.draft.openLink(item))}
          />
        )}
        <ItemFields edit={edit} />
        <ItemFacts item={item} draft={edit.draft} />
      </FormScroll>
    </Page>
  );
});

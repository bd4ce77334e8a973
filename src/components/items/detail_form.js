import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ItemDraft, {draftSnapshot} from '../../stores/models/ItemDraft';
import ItemPicture from '../cells/item_picture';
import Button from '../controls/button';
import FormScroll from '../forms/form_scroll';
import Page from '../frame/page';
import BackArrow from '../header/back_arrow';
import IconButton from '../header/icon_button';
import {confirmDeleteItem} from '../sheets/confirm_delete';
import ItemFacts from './item_facts';
import ItemFields from './item_fields';
import {openLink} from './open_link';
import SaveButton from './save_button';
import {useLeaveGuard} from './use_leave_guard';

export default observer(function DetailForm({item}) {
  const navigation = useNavigation();
  const [draft] = useState(() =>
    ItemDraft.create(draftSnapshot({type: item.type, item})),
  );
  useLeaveGuard(draft);
  useEffect(() => draft.catchUp(item), [draft, item]);

  function openShownAddress() {
    const url = draft.checkUrl();
    if (url) {
      openLink(item, url);
    }
  }

  return (
    <Page
      title="Details"
      left={<BackArrow />}
      right={
        <IconButton
          icon="delete"
          tone="danger"
          label="Delete"
          testID="delete"
          onPress={() => confirmDeleteItem(item)}
        />
      }
      footer={
        <SaveButton
          draft={draft}
          save={options => draft.save({...options, keepView: true})}
          onSaved={() => navigation.goBack()}
        />
      }>
      <FormScroll>
        <View style={styles.summary}>
          <ItemPicture item={item} />
          <ItemFacts item={item} draft={draft} />
        </View>
        {item.link && (
          <Button
            kind="plain"
            icon="open"
            label="Open in browser"
            testID="open-link"
            onPress={openShownAddress}
          />
        )}
        <ItemFields draft={draft} />
      </FormScroll>
    </Page>
  );
});

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: 12},
});

import {observer} from 'mobx-react-lite';
import FormScroll from '../../components/forms/form_scroll';
import Page from '../../components/frame/page';
import {BackArrow} from '../../components/header/header_bar';
import ItemFields from '../../components/items/item_fields';
import SaveButton from '../../components/items/save_button';
import {useEdit} from '../../components/items/use_edit';

export default observer(function SaveLink() {
  const edit = useEdit();
  return (
    <Page
      title="Save link"
      left={<BackArrow />}
      footer={<SaveButton edit={edit} />}>
      <FormScroll>
        <ItemFields edit={edit} />
      </FormScroll>
    </Page>
  );
});

import {observer} from 'mobx-react-lite';
import Page from '../../components/frame/page';
import BackArrow from '../../components/header/back_arrow';
import DetailForm from '../../components/items/detail_form';
import {useItem} from '../../components/items/use_item';

export default observer(function Detail({route}) {
  const item = useItem(route.params.itemId);
  return item ? (
    <DetailForm item={item} />
  ) : (
    <Page title="Details" left={<BackArrow />} />
  );
});

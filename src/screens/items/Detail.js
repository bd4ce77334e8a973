import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import Page from '../../components/frame/page';
import BackButton from '../../components/header/back_button';
import DetailForm from '../../components/items/detail_form';
import {useItem} from '../../components/items/use_item';

export default observer(function Detail({route, navigation}) {
  const item = useItem(route.params.itemId);

  // A deleted item takes its Viewer with it, if that lies underneath.
  useEffect(() => {
    if (item === null) {
      navigation.popTo('Tabs');
    }
  }, [item, navigation]);

  return item ? (
    <DetailForm item={item} />
  ) : (
    <Page title="Details" left={<BackButton />} />
  );
});

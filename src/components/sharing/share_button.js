import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import ItemShare from '../../stores/models/ItemShare';
import Icon from '../controls/icon';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';
import {attempt} from '../sheets/ask';
import {currentSheet} from '../sheets/present';

export default observer(function ShareButton({item, ...props}) {
  const palette = usePalette();
  const [share] = useState(() => ItemShare.create());
  const isInFront = useIsFocused() && !currentSheet();

  // The system's sheet must not open over whatever the user has gone on to.
  useEffect(() => () => share.cancel(), [share, item.id, isInFront]);

  return (
    <Tappable
      aria-label="Share"
      aria-busy={share.is_preparing}
      testID="share"
      onPress={() =>
        attempt(`The ${item.type} could not be shared`, share.start(item))
      }
      {...props}>
      {share.is_preparing ? (
        <ActivityIndicator color={palette.text} />
      ) : (
        <Icon name="share" />
      )}
    </Tappable>
  );
});

import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {formatBytes, formatMoment, formatSize} from '../../utils/format';
import {isolate} from '../../utils/isolate';
import FactRow from '../cells/fact_row';

/** What cannot be edited. A link's facts are those of the address on show. */
export default observer(function ItemFacts({item, draft}) {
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

import {StyleSheet, View} from 'react-native';
import {formatBytes, formatMoment, formatSize} from '../../utils/format';
import FactRow from '../cells/fact_row';

export default function ItemFacts({
  item: {image, link, createdAt, lastOpenedAt},
}) {
  return (
    <View style={styles.facts}>
      {image && (
        <>
          <FactRow name="Format" value={image.format.toUpperCase()} />
          <FactRow name="File size" value={formatBytes(image.bytes)} />
          <FactRow name="Dimensions" value={formatSize(image)} />
        </>
      )}
      {link && (
        <>
          <FactRow name="Domain" value={link.domain} />
          <FactRow
            name="Last opened"
            value={lastOpenedAt ? formatMoment(lastOpenedAt) : 'Never'}
          />
        </>
      )}
      <FactRow name="Saved" value={formatMoment(createdAt)} />
    </View>
  );
}

const styles = StyleSheet.create({facts: {flex: 1}});

import {observer} from 'mobx-react-lite';
import Pill from '../controls/pill';

/** Shows away from 1×, so that a zoom never looks like a crop. */
export default observer(function ZoomButton({viewpoint}) {
  const {zoom} = viewpoint;
  return zoom === 1 ? null : (
    <Pill
      label={`${zoom}×`}
      aria-label={`Zoom ${zoom}×. Return to 1×`}
      testID="zoom-fit"
      canRepeat
      onPress={viewpoint.resetZoom}
    />
  );
});

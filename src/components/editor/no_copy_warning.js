import {observer} from 'mobx-react-lite';
import Editor from '../../stores/Editor';
import {whichImages} from '../../utils/unsaved_words';
import Banner from './banner';

/** Names the images that can be edited, but would not outlast the app. */
export default observer(function NoCopyWarning() {
  const origins = Editor.queue.images
    .filter(({original}) => original.isLent)
    .map(({original}) => original.origin);
  return (
    origins.length > 0 && (
      <Banner
        title="Not enough space to keep a copy"
        message={`Free some space, and save before you close the app: ${whichImages(origins)}`}
      />
    )
  );
});

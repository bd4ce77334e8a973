import {useEffect} from 'react';
import {changeInk} from '../../canvas/scene/advance';

const idsOf = strokes => strokes.map(({id}) => id);

/** Points cross to the UI thread only once, and never those that it drew itself. */
export default function useInk(markup, firstOwn, changeScene) {
  useEffect(() => {
    const sent = new Set();
    function follow({added, removed}) {
      const unknown = added.filter(
        stroke => stroke.id < firstOwn && !sent.has(stroke),
      );
      unknown.forEach(stroke => sent.add(stroke));
      const change = {
        unknown,
        added: idsOf(added),
        removed: idsOf(removed),
      };
      changeScene(scene => {
        'worklet';
        changeInk(scene, change);
      });
    }
    follow({added: markup?.strokes ?? [], removed: []});
    return markup?.followHistory(follow);
  }, [markup, firstOwn, changeScene]);
}

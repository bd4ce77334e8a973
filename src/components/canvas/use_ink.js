import {useEffect} from 'react';
import {changeInk} from '../../canvas/scene/advance';
import {showStep, spotsOf} from '../../canvas/scene/steps';

const idsOf = strokes => strokes.map(({id}) => id);

/** Points cross to the UI thread only once, and never those that it drew itself. */
export default function useInk(markup, firstOwn, changeScene) {
  useEffect(() => {
    const sent = new Set();
    function follow(step) {
      const {added, removed} = step;
      const spots = step.mustBeSeen ? spotsOf(step) : [];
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
        showStep(scene, spots, () => changeInk(scene, change));
      });
    }
    follow({added: markup?.strokes ?? [], removed: []});
    return markup?.followHistory(follow);
  }, [markup, firstOwn, changeScene]);
}

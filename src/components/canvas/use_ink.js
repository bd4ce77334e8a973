import {useEffect, useRef} from 'react';
import {changeInk} from '../../canvas/ink/ink';
import {receiveInk} from '../../canvas/ink/repaint';
import {showStep, spotsOfStep} from '../../canvas/scene/steps';
import {pack, unpack} from './packing';

const idsOf = marks => marks.map(({id}) => id);

/**
 * Shows the store's marks in a scene, and returns how to stop. Points cross to
 * the UI thread only once, and never those that it drew itself.
 */
export function followMarkup(markup, firstOwnId, changeScene) {
  const sent = new Set();
  function follow(step) {
    const {added, removed, mustBeSeen} = step;
    const spots = mustBeSeen ? spotsOfStep(step) : [];
    const unknown = added.filter(
      mark => mark.id < firstOwnId && !sent.has(mark),
    );
    unknown.forEach(mark => sent.add(mark));
    const change = pack({
      unknown,
      added: idsOf(added),
      removed: idsOf(removed),
    });
    changeScene((scene, now) => {
      'worklet';
      showStep(scene, spots, () => changeInk(scene, unpack(change)), now);
    });
  }
  follow({added: markup.marks, removed: []});
  return markup.followHistory(follow);
}

const deliver = (changeScene, results) =>
  changeScene(
    scene => {
      'worklet';
      receiveInk(scene, results);
    },
    () => {
      'worklet';
      results.flat().forEach(({image}) => image?.dispose());
    },
  );

/** Joins a scene's ink to its store. Gives a function that has a job painted. */
export default function useInk(markup, firstOwnId, changeScene, onFailure) {
  const painter = useRef(null);

  useEffect(() => {
    if (markup) {
      painter.current = markup.openInkPainter();
      const stop = followMarkup(markup, firstOwnId, changeScene);
      return () => {
        stop();
        painter.current.close();
        painter.current = null;
      };
    }
  }, [markup, firstOwnId, changeScene]);

  return job =>
    painter.current
      ?.paint(job)
      .then(results => deliver(changeScene, results), onFailure);
}

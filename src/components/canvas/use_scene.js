import {reaction} from 'mobx';
import {useEffect, useRef, useState} from 'react';
import {receiveInk} from '../../canvas/ink/repaint';
import {receiveGap} from '../../canvas/photo/gaps';
import {receiveTile} from '../../canvas/photo/tiles';
import {createScene, glideToPlace} from '../../canvas/scene/scene';
import {showStep} from '../../canvas/scene/steps';
import {interrupt} from '../../canvas/touch/fingers';
import {pack, unpack} from './stage';
import useStage from './use_stage';

const idsOf = marks => marks.map(({id}) => id);

function showPackedStep(scene, step, now) {
  'worklet';
  showStep(scene, unpack(step), now);
}

/**
 * Shows the store's marks in a scene, and returns how to stop. Points cross to
 * the UI thread only once, and never those that it drew itself.
 */
export function followMarkup(markup, firstOwnId, changeScene) {
  const sent = new Set();
  function follow({added, removed, mustBeSeen}) {
    const unknown = added.filter(
      mark => mark.id < firstOwnId && !sent.has(mark),
    );
    unknown.forEach(mark => sent.add(mark));
    const ids = {added: idsOf(added), removed: idsOf(removed)};
    changeScene(showPackedStep, [pack({...ids, unknown, mustBeSeen})]);
  }
  follow({added: markup.marks, removed: []});
  return markup.followHistory(follow);
}

/** Keeps a scene on a stage, and passes news between it and the stores. */
export default function useScene({
  photo,
  cutTile,
  markup,
  viewpoint = markup?.viewpoint,
  onAction = markup?.accept,
  onFailure,
}) {
  const [isShown, setIsShown] = useState(false);
  const painter = useRef(null);
  const [gaps, setGaps] = useState([]);
  const [nextId] = useState(() => markup?.next_id ?? 0);
  const [firstPlace] = useState(() => viewpoint?.place ?? null);

  const {stage, viewId, changeScene} = useStage(
    () => {
      'worklet';
      return createScene(photo, nextId, firstPlace);
    },
    {
      action: action =>
        action.place ? viewpoint?.accept(action.place) : onAction(action),
      failure: onFailure,
      shown: () => setIsShown(true),
      gapsMoved: setGaps,
      tileWanted: tile =>
        cutTile(tile, gap => changeScene(receiveGap, [tile, gap])).then(
          image => changeScene(receiveTile, [tile, image], [{image}]),
          fail,
        ),
      inkWanted: job =>
        painter.current
          ?.paint(job)
          .then(
            results => changeScene(receiveInk, [results], results.flat()),
            fail,
          ),
    },
  );

  function fail(error) {
    changeScene(interrupt);
    onFailure(error);
  }

  useEffect(() => {
    if (markup) {
      painter.current = markup.openInkPainter();
      const stop = followMarkup(markup, nextId, changeScene);
      return () => {
        stop();
        painter.current.close();
        painter.current = null;
      };
    }
  }, [markup, nextId, changeScene]);

  useEffect(() => {
    const glide = () => changeScene(glideToPlace, [viewpoint.place]);
    return reaction(() => viewpoint?.revision, glide);
  }, [viewpoint, changeScene]);

  return {stage, viewId, changeScene, isShown, gaps};
}

import {reaction} from 'mobx';
import {useEffect, useRef, useState} from 'react';
import {changeInk} from '../../canvas/ink/ink';
import {receiveInk} from '../../canvas/ink/repaint';
import {receiveGap} from '../../canvas/photo/gaps';
import {receiveTile} from '../../canvas/photo/tiles';
import {createScene, glideToPlace} from '../../canvas/scene/scene';
import {showStep, spotsOfStep} from '../../canvas/scene/steps';
import {interrupt} from '../../canvas/touch/fingers';
import {pack, unpack} from './stage';
import useStage from './use_stage';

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

const deliverInk = (changeScene, results) =>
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

const deliverTile = (changeScene, tile, image) =>
  changeScene(
    scene => {
      'worklet';
      receiveTile(scene, tile, image);
    },
    () => {
      'worklet';
      image?.dispose();
    },
  );

const deliverGap = (changeScene, tile, gap) =>
  changeScene(scene => {
    'worklet';
    receiveGap(scene, tile, gap);
  });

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
        cutTile(tile, gap => deliverGap(changeScene, tile, gap)).then(
          image => deliverTile(changeScene, tile, image),
          fail,
        ),
      inkWanted: job =>
        painter.current
          ?.paint(job)
          .then(results => deliverInk(changeScene, results), fail),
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
    function glideToAsked() {
      const {place} = viewpoint;
      changeScene(scene => {
        'worklet';
        glideToPlace(scene, place);
      });
    }
    return reaction(() => viewpoint?.revision, glideToAsked);
  }, [viewpoint, changeScene]);

  return {stage, viewId, changeScene, isShown, gaps};
}

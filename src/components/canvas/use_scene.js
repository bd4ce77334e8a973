import {reaction} from 'mobx';
import {useEffect, useState} from 'react';
import {receiveGap} from '../../canvas/photo/gaps';
import {receiveTile} from '../../canvas/photo/tiles';
import {createScene, glideToPlace} from '../../canvas/scene/scene';
import {interrupt} from '../../canvas/touch/fingers';
import useInk from './use_ink';
import useStage from './use_stage';

/** Glides to each place that the store asks for. */
function useViewpoint(viewpoint, changeScene) {
  useEffect(() => {
    function follow() {
      const {place} = viewpoint;
      changeScene(scene => {
        'worklet';
        glideToPlace(scene, place);
      });
    }
    return reaction(() => viewpoint?.revision, follow);
  }, [viewpoint, changeScene]);
}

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
      inkWanted: job => paintInk(job),
    },
  );

  function fail(error) {
    changeScene(interrupt);
    onFailure(error);
  }

  const paintInk = useInk(markup, nextId, changeScene, fail);
  useViewpoint(viewpoint, changeScene);
  return {stage, viewId, changeScene, isShown, gaps};
}

import {useEffect} from 'react';
import {zoomBy} from '../../canvas/touch/fingers';

const WHEEL_PX_PER_DOUBLING = 300;

/** Zooms around the mouse. */
export default function useWheel(viewRef, changeScene) {
  useEffect(() => {
    const element = viewRef.current;
    function onWheel(event) {
      event.preventDefault();
      const {left, top} = element.getBoundingClientRect();
      const focus = {x: event.clientX - left, y: event.clientY - top};
      const factor = 2 ** (-event.deltaY / WHEEL_PX_PER_DOUBLING);
      changeScene(zoomBy, [focus, factor]);
    }
    element.addEventListener('wheel', onWheel, {passive: false});
    return () => element.removeEventListener('wheel', onWheel);
  }, [viewRef, changeScene]);
}

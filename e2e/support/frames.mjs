/** Runs in the page: looks at the middle of the canvas after every frame. */
function installFrameWatch() {
  const {getContext} = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (kind, options) {
    return getContext.call(this, kind, {
      ...options,
      preserveDrawingBuffer: true,
    });
  };

  /** `redLines` has each new count of the red lines that cross that row. */
  const seen = {frames: 0, blank: 0, redLines: []};
  const canvas = () => [...document.querySelectorAll('canvas')].at(-1);

  function inspect() {
    const gl = canvas().getContext('webgl2');
    const pixels = new Uint8Array(gl.drawingBufferWidth * 4);
    gl.readPixels(
      0,
      gl.drawingBufferHeight / 2,
      gl.drawingBufferWidth,
      1,
      gl.RGBA,
      gl.UNSIGNED_BYTE,
      pixels,
    );
    const hasGap = pixels.some((value, at) => at % 4 === 3 && value < 255);
    const isBlack = pixels.every((value, at) => at % 4 === 3 || value < 16);
    seen.frames++;
    seen.blank += hasGap || isBlack ? 1 : 0;

    const isRed = at => pixels[at] > 200 && pixels[at + 1] < 150;
    const {length} = pixels.filter(
      (_, at) => at % 4 === 0 && isRed(at) && !isRed(at - 4),
    );
    if (length !== seen.redLines.at(-1)) {
      seen.redLines.push(length);
    }
  }

  // A message runs after all the frame's callbacks, whatever their order.
  const {port1, port2} = new MessageChannel();
  port2.onmessage = inspect;

  window.frameWatch = {
    report: () => seen,
    start() {
      port1.postMessage(null);
      requestAnimationFrame(window.frameWatch.start);
    },
    spoilNextFrame() {
      const gl = canvas().getContext('webgl2');
      const draws = ['drawArrays', 'drawElements', 'drawRangeElements'];
      const restore = () => draws.forEach(name => delete gl[name]);
      draws.forEach(name => (gl[name] = () => queueMicrotask(restore)));
    },
  };
}

export const watchFrames = page => page.addInitScript(installFrameWatch);

// Chromium takes a quick stroke for a fling, even where nothing scrolls, and
// then swallows the next tap as the one that stops it.
document.addEventListener(
  'touchstart',
  event => event.target.tagName === 'CANVAS' && event.preventDefault(),
  {passive: false},
);

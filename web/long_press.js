// A long press opens a screen under the finger. Lifting it would then tap that
// screen, which a phone never does.
document.addEventListener(
  'touchend',
  event => {
    if (getComputedStyle(event.target).visibility === 'hidden') {
      event.preventDefault();
    }
  },
  {passive: false},
);

@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.otf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* A desktop gets a phone-sized frame. The transform keeps sheets inside it. */
@media (pointer: fine) and (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    background: #e5e7eb;
  }

  @media (prefers-color-scheme: dark) {
    html {
      background: #0e1218;
    }
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 24px;
    box-shadow: 0 12px 48px #0004;
    transform: translateZ(0);
  }
}

/* With no height, a list under a pushed screen would mount all its rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The other tabs stay laid out behind the current one, within the Tab key's reach. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* A phone grows a multiline input by itself. */
textarea {
  field-sizing: content;
}

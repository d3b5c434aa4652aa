/* Phones draw no scroll bars that take up room. */
* {
  scrollbar-width: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* Prefixing turns Tailwind's gray placeholder into a gray field, caret and all. */
body :is(input, textarea):placeholder-shown {
  color: var(--color-ink);
}

#controls {
  display: none;
}

/* Wider than a tablet: the app at phone width, with the controls beside it. */
@media (min-width: 1000px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    overflow: hidden;
    color-scheme: light dark;
    background: light-dark(#dde2e0, #232b2a);
  }

  html > body {
    width: 390px;
    height: min(844px, 100% - 32px);
    overflow: visible;
    /* A transform also keeps fixed-position sheets inside the frame. */
    transform: translateX(-160px);
  }

  #root > div,
  [aria-modal] {
    overflow: hidden;
    border-radius: 28px;
  }

  #controls {
    position: absolute;
    top: 12px;
    left: calc(100% + 40px);
    display: grid;
    gap: 16px;
    width: 290px;
    font:
      17px/1.5 wingseed-regular,
      sans-serif;
  }

  #controls h2 {
    font:
      24px wingseed-book-strong,
      serif;
  }

  #controls legend {
    font-family: wingseed-strong, sans-serif;
  }

  #controls label {
    display: flex;
    gap: 8px;
    align-items: center;
    padding: 3px 0;
    accent-color: #0b7377;
  }

  #controls button {
    margin: 6px 8px 0 0;
    padding: 6px 16px;
    border-radius: 20px;
    color: white;
    background: #0b7377;
  }
}

/* Makes the browser's controls look and grow as the phone's do. */
textarea {
  field-sizing: content;
}
input[type='date'],
input[type='time'] {
  color: fieldtext;
}
div:has(> input[type='checkbox']:not([role])) > div {
  border-radius: 8px;
}
div:has(> input[type='checkbox']:not([role], :checked)) > div {
  background-color: transparent;
}
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A desktop window shows the app in a phone's frame. Containment keeps the sheets inside it. */
@media (min-width: 900px) and (orientation: landscape) and (pointer: fine) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: radial-gradient(circle, #132234, #070c13 75%);
  }
  html > body {
    box-sizing: content-box;
    contain: strict;
    width: 412px;
    height: min(892px, 100vh - 32px);
    border-radius: 28px;
    background: #020406;
    box-shadow:
      0 0 0 6px #020406,
      0 0 0 7px #2a3442;
  }
  * {
    scrollbar-width: none;
  }
}

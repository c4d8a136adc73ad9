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

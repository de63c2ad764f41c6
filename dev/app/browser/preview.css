/* On a phone, text that is aligned left follows the layout's direction. */
[style*='direction: ltr'] {
  --line-start: left;
}
[style*='direction: rtl'] {
  --line-start: right;
}
.text-left:not(.text-center, .text-right) {
  text-align: var(--line-start);
}

/* A phone draws neither scroll bars that take room nor a ring round the focused input. */
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A wide window shows a phone's width. The transform keeps sheets and dialogs inside it. */
@media (min-width: 600px) {
  html {
    background: #dde1e8;
  }
  body {
    width: 430px;
    margin: 0 auto !important;
    transform: scale(1);
  }
}

.draggable-map {
  display: flex;
  flex: 1;
  cursor: grab;
  touch-action: none;
}

input[type='time'],
input[type='date'] {
  align-self: center;
  margin: 32px 0;
  padding: 12px 20px;
  border: 0;
  border-radius: 16px;
  direction: ltr;
  background: rgb(var(--well));
  color: rgb(var(--ink));
  font: 32px PlusJakartaSans_600SemiBold;
}

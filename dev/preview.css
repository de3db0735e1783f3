:root {
  color-scheme: light dark;
  font:
    14px Inter-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

.desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#d9d7e2, #2a2833);
}

.desk iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #17151f;
  border-radius: 28px;
}

.desk aside {
  display: grid;
  gap: 10px;
  accent-color: #5b34d9;
}

.desk h2 {
  margin: 12px 0 0;
  font: 16px Inter-Bold;
}

dialog {
  width: 300px;
  border: 0;
  border-radius: 16px;
}

dialog pre {
  max-height: 50vh;
  overflow: auto;
  white-space: pre-wrap;
}

dialog button,
.picker-input {
  min-height: 48px;
  margin-right: 8px;
  padding: 0 16px;
  font: inherit;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A covered stack screen keeps its layout on a phone. Without it, a virtualised list there measures its rows as 0 high and mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none;
}

[data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

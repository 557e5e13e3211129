:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

@media (max-height: 568px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* CSS cannot set env(safe-area-inset-*), so this overrides the padding that
   is derived from it. */
[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.system-sheet {
  inset: auto 0 0;
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  max-height: calc(100% - var(--inset-top));
  padding: 8px 16px calc(var(--inset-bottom) + 16px);
  border: 0;
  border-radius: 16px 16px 0 0;
  color-scheme: light dark;
  font:
    15px/22px Poppins-Regular,
    sans-serif;
}

.system-sheet::backdrop {
  background: rgb(0 0 0 / 50%);
}

.system-sheet header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-family: Poppins-SemiBold, sans-serif;
}

.system-sheet button {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: light-dark(#0a66d6, #62b4ff);
  font:
    15px Poppins-Medium,
    sans-serif;
  cursor: pointer;
}

.system-sheet p {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.system-sheet iframe {
  display: block;
  width: 100%;
  height: calc(100vh - var(--inset-top) - var(--inset-bottom) - 68px);
  border: 0;
}

/*
 * A page cannot set env(safe-area-inset-*), so this rule overrides the element through which
 * react-native-safe-area-context measures those values.
 */
.preview-framed > [style*='safe-area-inset'] {
  padding: 59px 0 34px !important;
}

/*
 * On iOS a covered screen keeps its layout. Under display: none, FlashList measures every tile as
 * zero, mounts them all and loses the scroll position.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

* {
  scrollbar-width: none;
}

.preview-system-bars {
  position: fixed;
  inset: 0;
  z-index: 2147483647;
  pointer-events: none;
}

.preview-status-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: 59px;
  color: #fff;
  font:
    17px Figtree-SemiBold,
    sans-serif;
}

.preview-island {
  width: 30vw;
  height: 35px;
  border-radius: 18px;
  background: #000;
}

.preview-home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  color-scheme: light dark;
  background: light-dark(#111, #eee);
}

.preview-sheet {
  color-scheme: light dark;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px 16px 42px;
  border-radius: 24px 24px 0 0;
  background: light-dark(#f2f2f7, #1c1c1e);
  color: light-dark(#111827, #f1f5f5);
  font:
    14px Figtree-Regular,
    sans-serif;
}

.preview-sheet::backdrop {
  background: #0006;
}

.preview-sheet h2 {
  font:
    19px Figtree-SemiBold,
    sans-serif;
}

.preview-sheet ul {
  display: flex;
  gap: 10px;
  margin: 16px 0;
  overflow-x: auto;
}

.preview-sheet li {
  flex: 1 0 112px;
  min-width: 0;
}

.preview-sheet li span {
  display: block;
  padding: 6px 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.preview-sheet img {
  height: 112px;
  border-radius: 10px;
  object-fit: contain;
}

.preview-sheet footer {
  display: flex;
  gap: 10px;
}

.preview-sheet button {
  flex: 1;
  height: 48px;
  border-radius: 14px;
  background: light-dark(#fff, #2c2c2e);
  font:
    16px Figtree-SemiBold,
    sans-serif;
}

.preview-sheet button:last-child {
  background: #0a62d0;
  color: #fff;
}

/* The phone's line-break strategy avoids a last line of one word or character. */
#root {
  text-wrap-style: pretty;
}

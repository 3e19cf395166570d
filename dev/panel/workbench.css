.workbench {
  --surface: light-dark(#fff, #141c1f);
  --accent: light-dark(#17706b, #6fd6cc);
  --tint: light-dark(#e3f7f3, #173836);
  color-scheme: light dark;
  display: flex;
  flex: 1;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  height: 100vh;
  padding: 16px 24px;
  overflow: auto;
  background: light-dark(#e6eced, #060a0c);
  color: light-dark(#111827, #f1f5f5);
  font:
    14px/1.4 Figtree-Regular,
    sans-serif;
}

.workbench iframe {
  position: sticky;
  top: 0;
  flex: none;
  box-sizing: content-box;
  width: 393px;
  height: 852px;
  border: 8px solid #1c2326;
  border-radius: 56px;
  background: var(--surface);
  box-shadow: 0 16px 40px #0003;
}

.workbench aside {
  flex: 0 1 640px;
}

.workbench header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding: 4px 4px 12px;
}

.workbench :is(h1, h2, a, button) {
  font-family: Figtree-SemiBold, sans-serif;
}

.workbench h1 {
  font-size: 18px;
}

.workbench :is(a, button) {
  color: var(--accent);
}

.workbench [role='alert'] {
  padding: 0 4px 12px;
  color: light-dark(#c81e45, #ff8fa3);
}

.workbench-sections {
  columns: 280px;
  column-gap: 12px;
}

.workbench section {
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface);
  break-inside: avoid;
}

.workbench section p {
  color: light-dark(#5f6b76, #9aa8ae);
}

.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
}

.workbench [type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: var(--accent);
}

.workbench select {
  width: 132px;
  padding: 3px 6px;
  border: 1px solid light-dark(#cfd7da, #35444a);
  border-radius: 8px;
  background: var(--surface);
}

.workbench-actions,
.workbench-album {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 8px 0 4px;
}

.workbench-actions button {
  padding: 5px 10px;
  border-radius: 8px;
  background: var(--tint);
}

.workbench button:active {
  opacity: 0.6;
}

.workbench-album button {
  position: relative;
  display: block;
}

.workbench-album img {
  width: 40px;
  height: 40px;
  border-radius: 6px;
  object-fit: cover;
}

.workbench-album span {
  position: absolute;
  bottom: 0;
  left: 3px;
  color: #fff;
  text-shadow: 0 0 3px #000;
}

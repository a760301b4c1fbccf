.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 40px;
  height: 100%;
  padding: 24px;
  background: var(--surface-secondary);
  color: var(--foreground);
  font:
    14px/20px Figtree_400Regular,
    sans-serif;
}

.workbench iframe {
  box-sizing: content-box;
  flex: none;
  align-self: center;
  width: 390px;
  height: calc(100% - 16px);
  max-height: 844px;
  border: 8px solid #1b2220;
  border-radius: 48px;
}

.workbench aside {
  display: grid;
  align-content: safe center;
  gap: 10px;
  width: 380px;
  overflow-y: auto;
}

.workbench h1 {
  font:
    22px/28px Figtree_700Bold,
    sans-serif;
}

.workbench h2 {
  width: 100%;
  font-family: Figtree_700Bold, sans-serif;
}

.workbench section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--surface);
}

.workbench p {
  width: 100%;
  color: var(--muted);
}

.workbench label {
  display: flex;
  align-items: center;
  gap: 6px;
}

.workbench :is(button, select, a, input[type='datetime-local']) {
  padding: 6px 12px;
  border-radius: 16px;
  background: var(--default);
  cursor: pointer;
}

.workbench :is(button, a):hover {
  background: var(--color-default-hover);
}

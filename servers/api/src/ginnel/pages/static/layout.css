* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 34rem;
  min-height: 100dvh;
  margin-inline: auto;
  padding-inline: 16px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  margin-top: 24px;
  font-size: 1.125rem;
  font-weight: 600;
}

h3,
dt {
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.3;
}

ul,
ol {
  list-style: none;
}

a {
  color: var(--primary-text);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-block: 16px 24px;
  font-size: 1.125rem;
  font-weight: 700;
}

.brand img {
  border-radius: 8px;
}

footer {
  display: flex;
  justify-content: center;
  padding-block: 16px;
}

footer a {
  padding: 13px 12px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.icon {
  flex: none;
  width: 1em;
  height: 1em;
  overflow: visible;
  fill: currentcolor;
}

.caption {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.card {
  margin-top: 24px;
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 8px 24px var(--shadow);
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 48px;
  padding: 8px 16px;
  border: 0;
  border-radius: 8px;
  background: var(--primary-fill);
  color: var(--on-fill);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--text);
}

.button.destructive {
  background: var(--danger-fill);
}

a:active,
.button:active {
  opacity: 0.7;
}

article p,
article dd {
  margin-top: 6px;
  color: var(--text-muted);
}

article dt {
  margin-top: 12px;
}

article dd {
  padding-bottom: 12px;
  border-bottom: 1px solid var(--divider);
}

article dl + p {
  margin-top: 12px;
}

.checklist {
  display: grid;
  gap: 12px;
  font-weight: 500;
}

.checklist li {
  display: flex;
  gap: 12px;
}

.checklist .icon {
  margin-top: 0.2em;
  color: var(--success-text);
}

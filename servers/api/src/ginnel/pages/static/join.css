.eyebrow {
  margin-bottom: 2px;
  color: var(--primary-text);
  font-weight: 600;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-block: 12px 16px;
}

.chips li {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 6px 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.route {
  border-radius: 20px;
  background: radial-gradient(var(--map-grid) 1px, transparent 1.5px) center /
    16px 16px var(--map-land);
}

.route svg {
  display: block;
}

.route figcaption {
  margin-top: -12px;
  padding: 0 14px 8px;
  font-size: 0.6875rem;
  text-align: end;
}

.route a {
  position: relative;
  color: var(--map-label);
  text-decoration: none;
}

.route-line {
  fill: none;
  stroke: var(--primary);
  stroke-width: 4;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.route-line.estimate {
  stroke-dasharray: 4 9;
}

.route-marker circle {
  fill: var(--primary-fill);
  stroke: var(--on-fill);
  stroke-width: 2;
}

.route-marker text {
  fill: var(--on-fill);
  font-size: 13px;
  font-weight: 700;
  text-anchor: middle;
  dominant-baseline: central;
}

.stops {
  margin-top: 12px;
}

.stop {
  position: relative;
  display: grid;
  grid-template-columns: 28px 1fr 44px;
  align-items: start;
  column-gap: 12px;
}

.stop:not(:last-child)::before {
  content: '';
  position: absolute;
  inset: 40px auto -4px 13px;
  border-left: 2px dotted var(--text-muted);
  opacity: 0.5;
}

.stop-number {
  display: grid;
  place-items: center;
  height: 28px;
  margin-top: 8px;
  border-radius: 50%;
  background: var(--primary-fill);
  color: var(--on-fill);
  font-size: 13px;
  font-weight: 700;
}

.stop-details {
  align-self: center;
}

.facts time {
  color: var(--text);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.facts .warning {
  color: var(--warning-text);
  font-weight: 600;
}

.facts > * + *::before {
  content: ' · ';
  color: var(--text-muted);
}

/* Wraps an address at its commas, never inside the postcode. */
.address span {
  display: inline-block;
}

.directions {
  display: grid;
  place-items: center;
  height: 44px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--primary) 12.5%, transparent);
  font-size: 18px;
}

.leg {
  display: flex;
  grid-column: 2 / -1;
  align-items: center;
  gap: 6px;
  padding-block: 10px;
  font-size: 0.75rem;
}

.invitation {
  text-align: center;
}

.invitation h2 {
  margin-top: 0;
}

.share-code {
  margin-block: 16px 12px;
  user-select: all;
}

.share-code span {
  display: inline-block;
  width: min(44px, 14%);
  margin-inline: 1.2%;
  border-radius: 12px;
  background: var(--surface);
  font-size: 1.625rem;
  font-weight: 700;
  line-height: 2;
}

.action-bar {
  position: sticky;
  bottom: 0;
  margin: 24px -16px 0;
  padding: 12px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--divider);
  background: var(--background);
}

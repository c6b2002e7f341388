.message {
  max-width: 24rem;
  margin: min(8vh, 64px) auto 0;
  text-align: center;
}

.message > p {
  margin-block: 8px 24px;
  color: var(--text-muted);
}

.message strong {
  color: var(--text);
  font-weight: 600;
}

.message-icon {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin: 0 auto 20px;
  border-radius: 20px;
  background: color-mix(in srgb, currentcolor 12.5%, transparent);
  font-size: 30px;
}

.message-icon.neutral {
  color: var(--text-muted);
}

.message-icon.primary {
  color: var(--primary-text);
}

.message-icon.success {
  color: var(--success-text);
}

.message-icon.danger {
  color: var(--danger-text);
}

form {
  display: grid;
  gap: 8px;
  margin-bottom: 24px;
  text-align: start;
}

label {
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 48px;
  padding-inline: 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  /* iOS zooms in on a focused field whose text is under 16px. */
  font-size: 1rem;
}

input[aria-invalid] {
  border-color: var(--danger-text);
}

.code-input {
  font-size: 1.5rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.3em;
  text-align: center;
}

.field-error {
  color: var(--danger-text);
  font-size: 0.8125rem;
}

form .button:first-of-type {
  margin-top: 8px;
}

/** An action that a product rule refuses. `message` is shown to the user. */
export class RuleError extends Error {
  name = 'RuleError';
}

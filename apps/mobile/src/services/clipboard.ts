export interface ClipboardService {
  /** Resolves to an empty string when the clipboard holds no text. */
  getText(): Promise<string>;
  setText(text: string): void;
}

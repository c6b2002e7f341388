export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection fails to open, but not after `close()`. */
  onClose(closeCode: number): void;
}

export interface SocketConnection {
  sendMessage(text: string): void;
  close(): void;
}

export interface SocketService {
  /** `url` has the `ws` or `wss` scheme. */
  openSocket(url: string, listeners: SocketListeners): SocketConnection;
}

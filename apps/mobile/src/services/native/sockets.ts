import type { SocketService } from '../sockets';

const ABNORMAL_CLOSE_CODE = 1006;

export const webSockets: SocketService = {
  openSocket(url, listeners) {
    const socket = new WebSocket(url);
    socket.onopen = () => listeners.onOpen();
    socket.onmessage = event => listeners.onMessage(String(event.data));
    socket.onclose = event =>
      listeners.onClose(event.code ?? ABNORMAL_CLOSE_CODE);

    return {
      sendMessage: text => socket.send(text),
      close() {
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      },
    };
  },
};

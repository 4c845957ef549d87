import { EventEmitter } from 'node:events';

/** Stands in for a socket.io-client socket. A test calls `emit` to play the server. */
export class FakeSocket extends EventEmitter {
  active = false;

  connect() {
    this.active = true;
  }

  disconnect() {
    this.active = false;
  }

  override off() {
    return this.removeAllListeners();
  }
}

import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';
import { Connection } from './connection';

function createConnection(handleFrame = async () => undefined) {
  const webSocket = Object.assign(new EventEmitter(), {
    isPaused: false,
    pause: () => (webSocket.isPaused = true),
    resume: () => (webSocket.isPaused = false),
    ping: vi.fn(),
    close: vi.fn(),
    terminate: vi.fn(),
  });
  return { webSocket, connection: new Connection(webSocket, {}, handleFrame) };
}

test('a client that misses a heartbeat is disconnected at the next', () => {
  const { webSocket, connection } = createConnection();
  connection.sendHeartbeat();
  connection.sendHeartbeat();
  expect(webSocket.terminate).toHaveBeenCalledOnce();
});

test('a client that answers its heartbeat stays connected', () => {
  const { webSocket, connection } = createConnection();
  connection.sendHeartbeat();
  webSocket.emit('pong');
  connection.sendHeartbeat();
  expect(webSocket.terminate).not.toHaveBeenCalled();
});

test('reading pauses until a backlog of frames is handled', async () => {
  const { webSocket, connection } = createConnection();
  for (let count = 0; count < 20; count += 1) webSocket.emit('message', 'frame');
  expect(webSocket.isPaused).toBe(true);
  await connection.waitForFrames();
  expect(webSocket.isPaused).toBe(false);
});

test('no frame is handled after the one that closes the connection', async () => {
  const handleFrame = vi.fn(async (connection) => void connection.close(1011));
  const { webSocket, connection } = createConnection(handleFrame);
  webSocket.emit('message', 'first');
  webSocket.emit('message', 'second');
  await connection.waitForFrames();
  expect(handleFrame).toHaveBeenCalledOnce();
});

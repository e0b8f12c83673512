import type { IncomingMessage, ServerResponse } from 'node:http';

/** Generous, because buffers on the way hide a slow download's progress for a minute or more. */
export const STALL_MS = 3 * 60_000;

/**
 * Node.js closes a connection on which nothing has moved for its timeout. This spares one whose
 * client is waiting for the server: for an answer, or to be read.
 */
export function cutIfStalled(
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const { socket } = request;
  response.on('timeout', () => {
    const stoppedSending = !request.complete && request.readableLength === 0;
    const stoppedReading = socket.writableLength > 0;
    if (stoppedSending || stoppedReading) socket.destroy();
    else socket.setTimeout(socket.timeout ?? STALL_MS);
  });
}

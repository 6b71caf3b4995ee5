/**
 * A stand-in for Gorush. It takes the server's POST /api/push on loopback, and sends each
 * notification to the fake push service that holds a WebSocket at /devices/<token>.
 */
import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { json } from "node:stream/consumers";
import { type WebSocket, WebSocketServer } from "ws";

const LOOPBACK_ADDRESS = "127.0.0.1";

type Notification = { notif_id: string; tokens: [string]; platform: number };

/** `host` decides which devices can connect. */
export async function startPushGateway(port: number, host = LOOPBACK_ADDRESS) {
  const socketsByPath = new Map<string | undefined, WebSocket>();

  /** A device that is not connected is reported as APNs reports an uninstalled app. */
  function forwardNotification(notification: Notification) {
    const socket = socketsByPath.get(`/devices/${notification.tokens[0]}`);
    if (!socket || socket.readyState !== socket.OPEN) {
      return [{ type: "failed-push", notif_id: notification.notif_id, error: "Unregistered" }];
    }
    socket.send(JSON.stringify(notification));
    return [];
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    if (request.url !== "/api/push" || request.socket.remoteAddress !== LOOPBACK_ADDRESS) {
      return response.writeHead(404).end();
    }
    const { notifications } = (await json(request)) as { notifications: Notification[] };
    const logs = notifications.flatMap(forwardNotification);
    response.writeHead(200, { "Content-Type": "application/json" });
    return response.end(JSON.stringify({ success: "ok", counts: notifications.length, logs }));
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.writeHead(400).end());
  });
  await once(server.listen(port, host), "listening");

  const socketServer = new WebSocketServer({ server });
  socketServer.on("connection", (socket, request) => {
    socket.on("error", console.error);
    socketsByPath.set(request.url, socket);
  });

  return {
    close() {
      for (const socket of socketServer.clients) socket.terminate();
      server.close();
      server.closeAllConnections();
    },
  };
}

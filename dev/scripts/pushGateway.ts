/**
 * A stand-in for Gorush on loopback. It takes the server's POST /api/push and streams each
 * notification to the fake push service that listens on GET /devices/<token>.
 */
import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { json } from "node:stream/consumers";

type Notification = { notif_id: string; tokens: [string]; platform: number };

export async function startPushGateway(port: number) {
  const streamsByToken = new Map<string, ServerResponse>();

  function openStream(token: string, response: ServerResponse): void {
    response.writeHead(200, {
      "Content-Type": "text/event-stream",
      "Access-Control-Allow-Origin": "*",
    });
    response.flushHeaders();
    streamsByToken.set(token, response);
    response.on("close", () => streamsByToken.delete(token));
  }

  /** A closed page is reported as APNs reports an uninstalled app. */
  function forwardNotification(notification: Notification) {
    const stream = streamsByToken.get(notification.tokens[0]);
    stream?.write(`data: ${JSON.stringify(notification)}\n\n`);
    return stream
      ? []
      : [{ type: "failed-push", notif_id: notification.notif_id, error: "Unregistered" }];
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const token = request.url?.match(/^\/devices\/(.+)$/)?.[1];
    if (token) return openStream(token, response);
    if (request.url !== "/api/push") return response.writeHead(404).end();

    const { notifications } = (await json(request)) as { notifications: Notification[] };
    const logs = notifications.flatMap(forwardNotification);
    response.writeHead(200, { "Content-Type": "application/json" });
    return response.end(JSON.stringify({ success: "ok", counts: notifications.length, logs }));
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.writeHead(400).end());
  });
  await once(server.listen(port, "127.0.0.1"), "listening");

  return {
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

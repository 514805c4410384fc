const { spawn } = require('node:child_process');
const path = require('node:path');

const ENGINE_PATH = path.resolve(__dirname, '../../build/engine-cli');
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** Pipes one request through the desktop build of the engine, for the browser preview. */
function serveEngine(request, response) {
  const isAllowed =
    LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress) &&
    // Another site's page cannot send this type without a preflight, which is refused.
    request.headers['content-type'] === 'application/json';
  if (!isAllowed) return response.writeHead(403).end();

  // no-transform keeps the server's compression from buffering progress lines.
  response.writeHead(200, { 'Content-Type': 'text/plain', 'Cache-Control': 'no-transform' });
  const engine = spawn(process.execPath, [ENGINE_PATH], { stdio: ['pipe', 'pipe', 'inherit'] });
  engine.stdin.on('error', () => response.destroy());
  request.pipe(engine.stdin);
  engine.stdout.pipe(response);
  response.on('close', () => engine.kill());
}

module.exports = { serveEngine };

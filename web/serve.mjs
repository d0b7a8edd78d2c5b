#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const HOST = '127.0.0.1';
// The browser keeps one database for each port, so the default never moves.
const port = Number(process.env.PORT || 4173);

const server = createServer(
  sirv(fileURLToPath(new URL('../dist', import.meta.url)), {
    dev: true,
    etag: true,
    setHeaders(response, path) {
      if (path.startsWith('/assets/')) {
        response.setHeader('Cache-Control', 'max-age=31536000, immutable');
        // The page's own policy does not reach its worker.
        response.setHeader(
          'Content-Security-Policy',
          "default-src 'self' 'wasm-unsafe-eval'",
        );
      }
    },
  }),
);

server.on('error', ({ code, message }) => {
  console.error(
    code === 'EADDRINUSE'
      ? `Port ${port} is in use. Stop what is using it, or set PORT.`
      : message,
  );
  process.exitCode = 1;
});

server.listen(port, HOST, () => {
  console.log(
    `Coaching Workspace is at http://${HOST}:${server.address().port}/`,
  );
});

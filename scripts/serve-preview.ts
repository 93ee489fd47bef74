// Serves the exported browser preview on the loopback interface, at the port given as the argument.
import { createServer } from 'node:http';

import serveFiles from 'serve-handler';

createServer((request, response) => serveFiles(request, response, { public: 'dist/web' })).listen(
  Number(process.argv[2]),
  '127.0.0.1',
);

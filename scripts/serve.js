const { createServer } = require('node:http');
const sirv = require('sirv');

/** Serves a folder as any plain static server would: no special headers and no fallback page. */
function serve(port, folder = 'dist') {
  const server = createServer(sirv(folder, { dev: true }));
  return new Promise((resolve) =>
    server.listen(port, '127.0.0.1', () =>
      resolve({ url: `http://127.0.0.1:${server.address().port}`, close: () => server.close().closeAllConnections() }),
    ),
  );
}

exports.serve = serve;

if (require.main === module)
  serve(Number(process.argv[2] ?? 8080)).then(({ url }) => console.log(`Serving dist/ at ${url}`));

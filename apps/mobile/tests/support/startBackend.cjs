const { fork } = require('node:child_process');
const { join } = require('node:path');

/** Jest's global setup. The server stops by itself when Jest's end of the channel closes. */
module.exports = async () => {
  if (process.env.TEST_SERVER_URL) return;
  const child = fork(join(__dirname, 'backend.child.ts'), { execArgv: [] });
  const addresses = await new Promise((resolve, reject) => {
    child.once('message', resolve).once('exit', () => reject(new Error('The test server did not start')));
  });
  Object.assign(process.env, addresses);
  child.unref();
  child.channel.unref();
};

const { fork } = require('node:child_process');

module.exports = async () => {
  const child = fork(require.resolve('./server-entry.ts'), { execArgv: ['--import', 'tsx'] });
  const urls = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`server-entry.ts exited with code ${code}.`)));
  });
  Object.assign(process.env, urls);
  globalThis.serverProcess = child;
};

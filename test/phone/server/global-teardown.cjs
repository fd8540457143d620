const { once } = require('node:events');

module.exports = async () => {
  globalThis.serverProcess.disconnect();
  await once(globalThis.serverProcess, 'exit');
};

const { fork } = require('node:child_process');
const http = require('node:http');

const { testEnvironment } = require('jest-expo/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

// While Babel blocks this process, the server may close a socket that was kept for reuse.
http.globalAgent = new http.Agent({ keepAlive: false });

// Jest loads this module once for each worker, so the worker's test files share one server.
let serverUrl;

function startServer() {
  const server = fork(require.resolve('./server-process.ts'), {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  return new Promise((resolve, reject) => {
    server.once('exit', () => reject(new Error('The test server did not start')));
    server.once('message', (url) => {
      // The server stops by itself once this worker has gone.
      server.unref();
      server.channel.unref();
      resolve(url);
    });
  });
}

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  #timers = [];

  constructor(config, context) {
    super(config, context);
    // Babel writes this into the code that it compiles. Expo Router reads it as it runs.
    this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
    this.global.workerServerUrl = () => (serverUrl ??= startServer());
    this.global.setTimeout = (...timer) => this.#track(setTimeout(...timer));
    this.global.setInterval = (...timer) => this.#track(setInterval(...timer));
  }

  #track(timer) {
    this.#timers.push(timer);
    return timer;
  }

  // A timer that outlived its file would throw in the middle of the next file's tests.
  async teardown() {
    this.#timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { serveEngine } = require('./browser/serveEngine');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  request.url === '/engine' ? serveEngine(request, response) : middleware(request, response, next);

module.exports = config;

const config = require('@mesura/phone/config/metro')(__dirname);

// In a browser, SQLite and the barcode reader are WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;

const config = require('./config/metro')(__dirname);

// Babel inlines this variable in a release, but Metro's cache key does not include the environment.
config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;

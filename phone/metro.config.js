module.exports = require('./config/metro')(__dirname);

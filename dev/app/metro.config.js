const createMetroConfig = require('../../mobile/config/create-metro-config');

module.exports = createMetroConfig(__dirname);

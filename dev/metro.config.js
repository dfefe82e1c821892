module.exports = require('../metro.shared').configureMetro(__dirname);

module.exports = require("../apps/windowsill/config/metro")(__dirname);

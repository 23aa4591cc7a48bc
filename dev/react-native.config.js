module.exports = require("../apps/windowsill/react-native.config");

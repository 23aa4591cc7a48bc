const firebase = require("./config/firebase");

const unlinked = firebase.configured ? [] : firebase.packages;

module.exports = {
  dependencies: Object.fromEntries(
    unlinked.map((name) => [name, { platforms: { android: null, ios: null } }]),
  ),
};

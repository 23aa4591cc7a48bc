const { getDefaultConfig } = require("expo/metro-config");

/** For the release and for any project that extends it, so that both are bundled alike. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // A web build has the server's address written into a module that Metro caches.
  config.cacheVersion += process.env.WINDOWSILL_API_URL ?? "";
  // A module runs when it is first used. One that must run sooner needs a bare `import "…"`.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};

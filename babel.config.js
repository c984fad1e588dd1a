function assertHttpsUrl(apiBaseUrl) {
  if (!URL.canParse(apiBaseUrl) || !/^https:\/\/[^\s?#]+$/.test(apiBaseUrl)) {
    throw new Error(
      'A release bundle needs API_BASE_URL to be an HTTPS URL such as ' +
        `https://likeness.example.com, but it is ${JSON.stringify(apiBaseUrl)}.`,
    );
  }
}

module.exports = api => {
  const plugins = ['react-native-worklets/plugin'];

  if (api.env('production')) {
    assertHttpsUrl(api.cache.using(() => process.env.API_BASE_URL));
    // The worklets plugin must stay last.
    plugins.unshift(['transform-inline-environment-variables', { include: ['API_BASE_URL'] }]);
  }

  return { presets: ['module:@react-native/babel-preset'], plugins };
};

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where the lazily loaded screens need import() compiled to require().
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});

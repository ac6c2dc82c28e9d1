const path = require('node:path');
const releaseConfig = require('../../app.json');

const toAbsoluteAssetPath = (_key, value) =>
  value.startsWith?.('./assets/') ? path.resolve(__dirname, '../..', value) : value;

module.exports = { ...JSON.parse(JSON.stringify(releaseConfig.expo), toAbsoluteAssetPath), slug: 'bluebell-dev' };

const { expo: releaseConfig } = require('../../app.json');

module.exports = { ...releaseConfig, slug: 'bluebell-dev' };

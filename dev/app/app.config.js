const releaseConfig = require('../../app.json');

// Expo resolves asset paths from this directory.
const { expo } = JSON.parse(JSON.stringify(releaseConfig).replaceAll('./assets/', '../../assets/'));

module.exports = { ...expo, slug: 'bluebell-dev' };

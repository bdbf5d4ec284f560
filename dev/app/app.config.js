const { expo } = require('../../mobile/app.json');

const { name, slug, version, scheme, orientation, userInterfaceStyle } = expo;
const icon = '../../mobile/assets/icon.png';

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  web: { ...expo.web, favicon: icon },
};

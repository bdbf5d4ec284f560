import { createDevFunctions } from './create-dev-functions';

module.exports = createDevFunctions();

import { consoleDelivery } from './console-delivery';
import { createFunctions } from '../../functions/src/create-functions';

// The CLI's discovery process does not inherit this variable.
process.env.METADATA_SERVER_DETECTION = 'none';

module.exports = createFunctions({ delivery: consoleDelivery, now: Date.now });

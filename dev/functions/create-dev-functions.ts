import { consoleDelivery } from './console-delivery';
import { createFunctions } from '../../functions/src/create-functions';

export function createDevFunctions(): ReturnType<typeof createFunctions> {
  // The CLI's discovery process does not inherit this variable.
  process.env.METADATA_SERVER_DETECTION = 'none';
  return createFunctions({ delivery: consoleDelivery, now: Date.now });
}

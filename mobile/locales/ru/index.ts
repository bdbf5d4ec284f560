import { accountStrings } from './account';
import { catalogueStrings } from './catalogue';
import { dashboardStrings } from './dashboard';
import { errorsStrings } from './errors';
import { generalStrings } from './general';
import { peopleStrings } from './people';
import { receivingStrings } from './receiving';

export const ru = {
  ...accountStrings,
  ...catalogueStrings,
  ...dashboardStrings,
  ...errorsStrings,
  ...generalStrings,
  ...peopleStrings,
  ...receivingStrings,
};

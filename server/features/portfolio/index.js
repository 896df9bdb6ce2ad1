import { mandateRoutes } from './mandates/routes.js';
import { photoRoutes } from './photos/routes.js';
import { propertyRoutes } from './properties/routes.js';

export default { routes: [...propertyRoutes, ...mandateRoutes, ...photoRoutes] };

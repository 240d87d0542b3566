/** Metro resolves `require.context` when it bundles. Jest cannot, so its tests mock this module. */
export const routeContext = require.context('../app', true, /\.tsx$/);

// In a file of its own because Jest has no `require.context`.
export const routeContext = require.context('../../app');

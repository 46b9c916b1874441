// Playwright calls the function that this one returns as the global teardown.
export { serveWebBuild as default } from '../../../dev/scripts/serveWebBuild';

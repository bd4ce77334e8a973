/** @jest-environment node */
// A first build runs this one, whose worklets Babel writes another way.
import {checkWorklets} from './bundle_checks';

describe('the development bundle', () => {
  checkWorklets('ios', {isDevelopment: true});
});

/** @jest-environment node */
import {checkBundle} from './bundle_checks';

describe('the ios release bundle', () => checkBundle('ios'));

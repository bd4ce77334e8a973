/** @jest-environment node */
import {checkBundle} from './bundle_checks';

describe('the android release bundle', () => checkBundle('android'));

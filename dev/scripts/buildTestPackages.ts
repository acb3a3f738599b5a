import { buildSamplePackage } from './python';

buildSamplePackage('test');
buildSamplePackage('test-v2');

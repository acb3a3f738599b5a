import { exportPreview } from './prepareAssets';
import { buildSamplePackage } from './python';

exportPreview(buildSamplePackage('sample'));

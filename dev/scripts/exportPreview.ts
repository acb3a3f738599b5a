import { exportPreview } from './prepareAssets';
import { buildSamplePackage } from './python';

// The alert tests publish the second version.
buildSamplePackage('sample-v2');
exportPreview(buildSamplePackage('sample'));

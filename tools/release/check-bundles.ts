import { bundleFaults } from './bundle-faults';

const faults = bundleFaults('dist');

if (faults.length > 0) {
  console.error(faults.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The iOS and Android bundles hold no development code.');
}

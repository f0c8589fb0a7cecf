import fc from 'fast-check';

fc.configureGlobal({ seed: 1839, numRuns: 100 });

import fc from 'fast-check';

fc.configureGlobal({ seed: 500, numRuns: 200 });

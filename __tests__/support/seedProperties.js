import fc from 'fast-check';

fc.configureGlobal({ seed: 20270301, numRuns: 300 });

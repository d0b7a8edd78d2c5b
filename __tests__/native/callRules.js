/* global input */
// Runs inside an engine. Prints each rule's answers to the calls in `input`.
// The PDF writer is left out: it is large, and has a Hermes test of its own.
const rules = require.context('../../src/rules', true, /^(?!.*pdf).*\.ts$/i);

const answers = input.map(({ rule, calls }) => {
  const [file, name] = rule.split('.');
  return calls.map(args => rules(`./${file}.ts`)[name](...args));
});

print(JSON.stringify(answers));

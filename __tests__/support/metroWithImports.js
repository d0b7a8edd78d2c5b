const { writeFileSync } = require('node:fs');
const path = require('node:path');
const config = require('../../metro.config');

const nameOf = file =>
  path.relative(config.projectRoot, file).replaceAll(path.sep, '/');

/** Lists each module with what it imports other than through `import()`. */
function writeImports({ dependencies: modules }) {
  const imports = [...modules].map(([file, { dependencies }]) => [
    nameOf(file),
    [...dependencies.values()]
      .filter(({ absolutePath, data }) => absolutePath && !data.data.asyncType)
      .map(({ absolutePath }) => nameOf(absolutePath)),
  ]);
  writeFileSync(process.env.IMPORTS_FILE, JSON.stringify(imports));
}

module.exports = {
  ...config,
  serializer: {
    ...config.serializer,
    experimentalSerializerHook: writeImports,
  },
};

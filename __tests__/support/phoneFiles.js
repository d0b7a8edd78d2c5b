// A stand-in for @dr.pogodin/react-native-fs that keeps what is written to it.

/** Each file's bytes, by its path. */
export const disk = new Map();

// The space shows up a path that was not decoded from its URL.
export const CachesDirectoryPath = '/my caches';
export const TemporaryDirectoryPath = '/temporary';

function bytesAt(path) {
  if (!disk.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return disk.get(path);
}

const pathsIn = folder =>
  [...disk.keys()].filter(path => path.startsWith(`${folder}/`));

export async function mkdir() {}

export async function writeFile(path, text, encoding) {
  disk.set(path, Buffer.from(text, encoding));
}

export const appendFile = jest.fn(async (path, text, encoding) => {
  disk.set(path, Buffer.concat([bytesAt(path), Buffer.from(text, encoding)]));
});

export const read = jest.fn(async (path, length, position, encoding) =>
  bytesAt(path).toString(encoding, position, position + length),
);

export const stat = async path => ({ size: bytesAt(path).length });

export async function readDir(folder) {
  return pathsIn(folder)
    .map(path => path.slice(folder.length + 1).split('/')[0])
    .map(name => ({ name, path: `${folder}/${name}` }));
}

export async function unlink(path) {
  [path, ...pathsIn(path)].forEach(each => disk.delete(each));
}

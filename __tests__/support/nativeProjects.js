import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

export const root = path.join(__dirname, '../..');

export const read = file => readFileSync(path.resolve(root, file), 'utf8');

export const readInfoPlist = () =>
  plist.parse(read('ios/CoachingWorkspace/Info.plist'));

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name, place, isLeaf, isAttribute) => !isAttribute,
});

/** Every element comes as a list, beside its parent's attributes. */
export const readXml = file => xml.parse(read(file), true);

export const readManifest = folder =>
  readXml(path.join(folder, 'AndroidManifest.xml')).manifest[0];

/** An empty folder outside the project, removed after the calling suite. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'coaching-native-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Runs a program in the project's root, and returns what it printed. */
export async function run(program, args, env) {
  const options = { cwd: root, env: { ...process.env, ...env } };
  return (await promisify(execFile)(program, args, options)).stdout;
}

export const reactNativeCli = (args, env) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args], env);

/** What Gradle and CocoaPods are told to link, by package name. */
export async function autolinkedLibraries() {
  return JSON.parse(await reactNativeCli(['config'])).dependencies;
}

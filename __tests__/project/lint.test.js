import { spawnSync } from 'node:child_process';
import path from 'node:path';

const root = path.join(__dirname, '../..');

/** The lines that one of `rules` rejects, were they the source of `file`. */
function rejectedLines(file, lines, rules) {
  const { stdout } = spawnSync(
    process.execPath,
    [
      'node_modules/eslint/bin/eslint.js',
      ...['--format', 'json', '--stdin', '--stdin-filename', file],
    ],
    { cwd: root, input: lines.join('\n'), encoding: 'utf8' },
  );
  const [{ messages }] = JSON.parse(stdout);
  return lines.filter((_, index) =>
    messages.some(
      ({ line, ruleId }) => line === index + 1 && rules.test(ruleId),
    ),
  );
}

test.each(['src/device/trial.ts', 'src/rules/trial.ts'])(
  'lint rejects network calls in %s',
  file => {
    const calls = [
      "import { downloadFile } from '@dr.pogodin/react-native-fs';",
      "import { uploadFiles } from '@dr.pogodin/react-native-fs';",
      "fetch('/');",
      "globalThis.fetch('/');",
      'new XMLHttpRequest();',
      "new WebSocket('/');",
      "navigator.sendBeacon('/');",
    ];
    expect(
      rejectedLines(file, calls, /^no-restricted-(globals|syntax)$/),
    ).toEqual(calls);
  },
);

test('lint rejects imports that run up the layers, and no others', () => {
  const upwards = [
    "import '../../App';",
    "import '../components/ui/Button';",
    "import '../hooks/toasts';",
  ];
  const downwards = ["import '../rules/days';", "import '../device/ids';"];
  expect(
    rejectedLines(
      'src/api/trial.ts',
      [...upwards, ...downwards],
      /^import\/no-restricted-paths$/,
    ),
  ).toEqual(upwards);
});

import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { Platform } from 'react-native';
import { getStyle, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css', '--no-autoprefixer'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe',
});

const STRING = /"[^"\n]*"|'[^'\n]*'|`[^`]*`/g;

/** A lone word, such as `filter`, is taken for a class only on a `className` line. */
const classesIn = (line: string) =>
  (line.match(STRING) ?? [])
    .filter((text) => /className=/i.test(line) || /\w-\w.* | .*\w-\w/.test(text))
    .flatMap((text) => text.split(/[\s"'`]+/));

/** Has NativeWind style what is drawn next, as Metro would for this phone. */
export function applyStyles() {
  registerCSS(String(css), { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
  setupAllComponents();
}

/** The classes in the source that NativeWind could not fully translate. */
export function untranslatedClasses() {
  const classes = readdirSync('components', { recursive: true })
    .filter((file) => /(?<!\.web)\.tsx$/.test(file))
    .flatMap((file) => readFileSync(`components/${file}`, 'utf8').split('\n'))
    .flatMap(classesIn);
  return [...new Set(classes)].filter((name) => getStyle(name)?.warnings);
}

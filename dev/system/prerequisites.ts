import which from 'which';

const PROGRAMS = {
  java: { commands: ['java'], hint: 'Java 17 or later, which runs the Firestore emulator' },
  firebase: {
    commands: ['firebase'],
    hint: 'the Firebase CLI: npm install --global firebase-tools@14',
  },
  chromium: { commands: ['chromium', 'chromium-browser', 'google-chrome'], hint: 'Chromium' },
};

/** Returns the program's path, or throws an error that says what to install. */
export function findProgram(name: keyof typeof PROGRAMS): string {
  const { commands, hint } = PROGRAMS[name];
  const programPath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!programPath) throw new Error(`"${name}" is not on PATH. Install ${hint}.`);
  return programPath;
}

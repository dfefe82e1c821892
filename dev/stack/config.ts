import { DEV_PROJECT, LOOPBACK, portsAround } from '@/dev/addresses';
import defaults from '@/firebase.dev.json';
import { fromRoot } from '@/scripts/runner/paths';

const EVERY_INTERFACE = '0.0.0.0';

/** firebase.dev.json, moved to one stack's ports and folder. */
export function stackConfig(appPort: number, lan: boolean) {
  const ports = portsAround(appPort);
  const internal = (port: number) => ({ host: LOOPBACK, port });
  const calledByApp = (port: number) => ({ host: lan ? EVERY_INTERFACE : LOOPBACK, port });
  return {
    firestore: { rules: fromRoot(defaults.firestore.rules) },
    functions: { source: 'functions' },
    emulators: {
      ...defaults.emulators,
      auth: calledByApp(ports.auth),
      firestore: { ...calledByApp(ports.firestore), websocketPort: ports.firestoreWebsocket },
      functions: calledByApp(ports.functions),
      hub: internal(ports.hub),
      logging: internal(ports.logging),
      eventarc: internal(ports.eventarc),
      tasks: internal(ports.tasks),
    },
  };
}

const noProxy = [process.env.NO_PROXY ?? process.env.no_proxy, LOOPBACK, 'localhost']
  .filter(Boolean)
  .join(',');

/** Keeps Google's libraries on this machine: no proxy, and no search for a cloud metadata server. */
const LOCAL_ENV = { METADATA_SERVER_DETECTION: 'none', NO_PROXY: noProxy, no_proxy: noProxy };

/** Keeps the Firebase CLI from asking questions and from looking for updates. */
export const CLI_ENV = {
  ...LOCAL_ENV,
  CI: 'true',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // In seconds. The default, 10, is too short while Metro takes every core.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

/** Points the Admin SDK of a seed, a command or a test at one stack. */
export function emulatorEnv(appPort: number) {
  const ports = portsAround(appPort);
  return {
    ...LOCAL_ENV,
    GCLOUD_PROJECT: DEV_PROJECT,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
  };
}

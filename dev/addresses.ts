export const DEV_PROJECT = 'demo-leerna';
export const LOOPBACK = '127.0.0.1';
export const DEFAULT_APP_PORT = 8081;

/** Every port follows from the app's, so that one build finds its emulators wherever it is served. */
export function portsAround(app: number) {
  return {
    app,
    auth: app + 1,
    firestore: app + 2,
    functions: app + 3,
    hub: app + 4,
    logging: app + 5,
    firestoreWebsocket: app + 6,
    eventarc: app + 7,
    tasks: app + 8,
  };
}

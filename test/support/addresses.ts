import { LOOPBACK, portsAround } from '@/dev/addresses';
import { devAppPort, stackFiles } from '@/dev/stack/places';

/** A stack for each browser worker, clear of `npm run dev`, whose data the tests would empty. */
export const TEST_APP_PORTS = [devAppPort() + 10, devAppPort() + 20];

const appPort = TEST_APP_PORTS[Number(process.env.TEST_PARALLEL_INDEX ?? 0)];
if (!appPort) throw new Error(`There are stacks for only ${TEST_APP_PORTS.length} workers.`);

export const TEST_PORTS = portsAround(appPort);
export const TEST_FILES = stackFiles(TEST_PORTS.app);
export const APP_URL = `http://${LOOPBACK}:${TEST_PORTS.app}`;

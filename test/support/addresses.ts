import { LOOPBACK, portsAround } from '@/dev/addresses';
import { devAppPort, stackFiles } from '@/dev/stack/places';

/** A stack for each browser worker, clear of `npm run dev`, whose data the tests would empty. */
export const TEST_APP_PORTS = [devAppPort() + 10, devAppPort() + 20];

const worker = Number(process.env.TEST_PARALLEL_INDEX ?? 0);
export const TEST_PORTS = portsAround(TEST_APP_PORTS[worker]);
export const TEST_FILES = stackFiles(TEST_PORTS.app);
export const APP_URL = `http://${LOOPBACK}:${TEST_PORTS.app}`;

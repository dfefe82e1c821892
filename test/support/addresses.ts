import { LOOPBACK, portsAround } from '@/dev/addresses';
import { devAppPort, stackFiles } from '@/dev/stack/places';

/** The ten ports after those of `npm run dev`, whose data the tests would otherwise empty. */
export const TEST_PORTS = portsAround(devAppPort() + 10);
export const TEST_FILES = stackFiles(TEST_PORTS.app);
export const APP_URL = `http://${LOOPBACK}:${TEST_PORTS.app}`;

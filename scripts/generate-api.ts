import { ROOT_DIRECTORY } from '@/dev/runner/server-environment';

import { writeApiFiles } from './api-files';

writeApiFiles(ROOT_DIRECTORY);

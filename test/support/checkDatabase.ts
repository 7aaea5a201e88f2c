import { createDatabaseIfMissing, localDatabaseUrl } from '../../dev/server/databases';
import { runCommand } from '../../server/src/core/command';

// Runs before the tests, so that a missing PostgreSQL is two lines and not hundreds of failures.
runCommand(() => createDatabaseIfMissing(localDatabaseUrl()));

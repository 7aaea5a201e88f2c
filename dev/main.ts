import { runCommand } from '../server/src/core/command';
import { productionSettingsSchema, readSettings } from '../server/src/core/settings';
import { createDatabaseIfMissing, localDatabaseUrl } from './server/databases';
import { startDevServer } from './server/devServer';
import { servePages } from './server/pages';

runCommand(async () => {
  const databaseUrl = localDatabaseUrl();
  const { PORT } = readSettings(productionSettingsSchema.pick({ PORT: true }), process.env);
  await createDatabaseIfMissing(databaseUrl);
  console.log('Starting. The first time takes about half a minute.');
  const { address } = await startDevServer(databaseUrl, await servePages('source', PORT));
  console.log(`Earshot is running. Open ${address}`);
});

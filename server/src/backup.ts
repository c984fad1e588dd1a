import { createBackup } from './database/backup.js';

const directories = process.argv.slice(2);
if (directories.length !== 2) {
  console.error('Usage: npm run backup -- DATA_DIRECTORY NEW_BACKUP_DIRECTORY');
  process.exit(2);
}

const [dataDirectory, backupDirectory] = directories;
const imageCount = await createBackup(dataDirectory, backupDirectory);
console.log(`Copied the database and ${imageCount} images to ${backupDirectory}`);

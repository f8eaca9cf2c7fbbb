import { createFakeServices, type FakeServices } from '../test/fakes/fakeServices';
import { showFileChooser } from './fileChooser';
import { openPreviewDatabase } from './previewDatabase';
import { getChoice, setChoice } from './standInChoices';

/** The test fakes, with a real clock, a file chooser, and the outcomes chosen in the panel. */
export async function createPreviewServices(): Promise<FakeServices> {
  const database = await openPreviewDatabase();
  const services = createFakeServices(database, new Date());
  const { files, mail, reminderScheduler } = services;

  services.getNow = () => new Date();
  services.openDatabase = () => {
    if (getChoice('database') === 'failsToOpen') throw new Error('unable to open database file');
    return database;
  };

  const pickChosenFile = files.pickFile;
  files.pickFile = async (maxSizeBytes) => {
    files.nextPick = await showFileChooser();
    return pickChosenFile(maxSizeBytes);
  };

  Object.defineProperty(mail, 'outcome', { get: () => getChoice('mail') });
  Object.defineProperty(files, 'isSharingAvailable', {
    get: () => getChoice('sharing') === 'available',
  });
  Object.defineProperty(reminderScheduler, 'permissionValue', {
    get: () => getChoice('permission'),
    set: (permission: string) => setChoice('permission', permission),
  });
  return services;
}

import { createBackupFile } from '../../src/services/backup/file';
import type { Core } from '../../src/services/core';
import { anOfferedFile } from './checklistFiles';
import { createMemoryStorage } from './devices';
import { createFakeExportFiles } from './outlets';

/** A phone's backup-file service, with a picker and a folder that hand bytes straight to the test. */
export function backupFileOn(core: Core, { recordsAreKept = true } = {}) {
  const exportFiles = createFakeExportFiles();
  let offered: Uint8Array = new Uint8Array();
  const service = createBackupFile(core, {
    files: { pick: async () => anOfferedFile(offered) },
    exportFiles,
    storage: createMemoryStorage(),
    recordsAreKept: async () => recordsAreKept,
  });

  async function preview(bytes: Uint8Array) {
    offered = bytes;
    return (await service.choose())!;
  }

  return {
    service,
    preview,
    async save(profileIds: string[]) {
      await (await service.save({ profileIds, way: 'save' })).confirmKept();
      return exportFiles.handed.pop()!.bytes;
    },
    /** Restores every profile in the file. */
    async restore(bytes: Uint8Array, { sameKitchen = false } = {}) {
      const shown = await preview(bytes);
      return service.restore(
        shown,
        shown.profiles.map((profile) => ({ profile, sameKitchen })),
      );
    },
  };
}

import { text } from 'node:stream/consumers';

export const readExportText = (backup, kind) => text(backup.writeExport(kind));

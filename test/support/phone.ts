import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { ListMap } from './ListMap';
import { LogFile } from './log-file';
import { openSqlite } from './sqlite';

/** Real files, and stand-ins for the rest of a phone, which a test works by hand. */
export class Phone {
  logFile = new LogFile();
  cataloguePath = join(this.logFile.folder, 'catalogue.db');
  online = true;
  locationAccess = 'granted';
  /** The `resolve` and `reject` of each search for a fix that is still on, oldest first. */
  searches = [];
  /** What the user chooses in the date picker. */
  pickedTime = null;

  services = {
    openCatalogue: async () => openSqlite(this.cataloguePath),
    openLog: this.logFile.open,
    pictureSource: (file) => ({ uri: file }),
    location: {
      requestAccess: jest.fn(async () => this.locationAccess),
      currentFix: () => new Promise((resolve, reject) => this.searches.push({ resolve, reject })),
      openSettings: jest.fn(),
    },
    watchConnection: (report) => {
      report(this.online);
      return () => {};
    },
    MapView: ListMap,
    pickDateTime: (_current, onPick) => onPick(this.pickedTime),
  };

  constructor() {
    // A copy, because this SQLite locks a file even to read it.
    copyFileSync('assets/catalogue.db', this.cataloguePath);
  }
}

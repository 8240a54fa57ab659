import common from './areas/common.json';
import app from './areas/app.json';
import journal from './areas/journal.json';
import editions from './areas/editions.json';
import reader from './areas/reader.json';
import bible from './areas/bible.json';
import search from './areas/search.json';
import account from './areas/account.json';
import device from './areas/device.json';

export const ENGLISH = { common, app, journal, editions, reader, bible, search, account, device };

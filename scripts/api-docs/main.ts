import { writeFileSync } from 'node:fs';
import { API_PAGE_PATH, renderApiPage } from './renderApiPage';

writeFileSync(API_PAGE_PATH, renderApiPage());

import type {Migration} from '../applyMigrations';
import {migrateToVersion1} from './version1';

export const MIGRATIONS: Migration[] = [migrateToVersion1];

import path from 'node:path';

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const BUILD_DIRECTORY = path.join(APP_DIRECTORY, 'build');
export const API_DIRECTORY = path.resolve(APP_DIRECTORY, '../../servers/api');
export const PYTHON_PATH = path.join(API_DIRECTORY, '.venv/bin/python');
export const MODULES_DIRECTORY = path.resolve(
  APP_DIRECTORY,
  '../../node_modules',
);

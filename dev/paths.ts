import path from 'node:path';

export const repositoryDirectory = path.resolve(import.meta.dirname, '..');
export const apiDirectory = path.join(repositoryDirectory, 'apps/api');
export const mobileDirectory = path.join(repositoryDirectory, 'apps/mobile');
export const previewDirectory = path.join(repositoryDirectory, 'dev/preview');
export const artifactsDirectory = path.join(repositoryDirectory, 'artifacts');

import { router } from 'expo-router';

export const openSavePreset = (edit: string): void =>
  router.navigate({ pathname: '/sheets/save-preset', params: { edit } });

export const openCopy = (edit: string): void =>
  router.navigate({ pathname: '/sheets/copy', params: { edit } });

export const openExport = (edit: string): void =>
  router.navigate({ pathname: '/sheets/export', params: { ids: edit } });

export const openPresetPreview = (id: string): void =>
  router.navigate({ pathname: '/preset-preview/[id]', params: { id } });

export { useDeleteRecord } from './useDeleteRecord';
export { useRemoveLocalRecords } from './useRemoveLocalRecords';

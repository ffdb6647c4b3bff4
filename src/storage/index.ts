export { deleteLocalData, subscribeToLocalDataDeletion } from './localData';
export { decodeRecord, encodeRecord, type RecordFormat } from './recordFormat';
export { getRecordStorage, type RecordStorage } from './recordStorage';

export { ApiError } from './ApiError';
export { configureApi, readData, toApiUrl, useReachability } from './client';
export * from './generated';
export { uploadImage } from './uploadImage';
export { toUploadOptions } from './uploadOptions';

import { createMemoryFiles, createMemoryStorage } from '../../../dev/services/memoryStorage';
import { ApiError } from '../../api';
import { Outbox } from '../Outbox';

export const IMAGE_URI = 'picked/proof.png';

const NEVER = new Promise(() => {});
const STATUS_BY_FAULT = { dropRequest: null, serverError: 503, rateLimit: 429, unauthorized: 401, refusal: 422 };

/** Stores writes by the API's rule: a repeat of the same request is a no-op, and another body for the id is a 409. */
class SimulatedServer {
  /** Consumed one per request. */
  faults = [];
  records = new Map();
  imageKeys = new Set();
  requestCount = 0;

  async handleRequest(applyRequest) {
    this.requestCount += 1;
    const fault = this.faults.shift();
    await new Promise(resolve => setTimeout(resolve, 10));
    if (fault in STATUS_BY_FAULT) {
      throw new ApiError(STATUS_BY_FAULT[fault], fault, fault);
    }
    const result = applyRequest();
    if (fault === 'dropResponse') {
      throw new ApiError(null, 'network', fault);
    }
    return result;
  }

  uploadImage() {
    return this.handleRequest(() => {
      const key = `image-${this.requestCount}`;
      this.imageKeys.add(key);
      return key;
    });
  }

  write(senderUserId, payload, imageKey) {
    return this.handleRequest(() => {
      const record = { ...payload, senderUserId, imageKey };
      const stored = this.records.get(payload.id);
      if (stored && JSON.stringify(stored) !== JSON.stringify(record)) {
        throw new ApiError(409, 'id_conflict', payload.id);
      }
      if (!stored && imageKey && !this.imageKeys.has(imageKey)) {
        throw new ApiError(422, 'image_key_unknown', imageKey);
      }
      this.records.set(payload.id, record);
      return record;
    });
  }
}

/** A phone whose storage outlives its app process. Use with fake timers. */
export class SimulatedPhone {
  server = new SimulatedServer();
  fileContents = new Map([[IMAGE_URI, new Uint8Array([1])]]);
  keyValueStorage = createMemoryStorage();
  files = createMemoryFiles(this.fileContents);
  isOnline = true;
  /** Consumed one per storage write; true makes it fail. */
  storageFaults = [];
  process = { isAlive: true };
  userId;
  outbox;

  operation = {
    name: 'record.write',
    resources: [],
    describe: () => ({ title: 'Record' }),
    send: (payload, imageKey) => this.server.write(this.userId, payload, imageKey),
  };

  async signIn(userId) {
    this.outbox?.stop();
    this.userId = userId;
    const { process } = this;
    const guardWrite =
      write =>
      async (...parameters) => {
        if (!process.isAlive) {
          return NEVER;
        }
        if (this.storageFaults.shift()) {
          throw new Error('The disk is full.');
        }
        return write(...parameters);
      };
    const { files, keyValueStorage } = this;
    this.outbox = new Outbox({
      userId,
      operations: [this.operation],
      storage: {
        files: { ...files, copyFile: guardWrite(files.copyFile), removeFile: guardWrite(files.removeFile) },
        keyValueStorage: {
          ...keyValueStorage,
          setItem: guardWrite(keyValueStorage.setItem),
          removeItem: guardWrite(keyValueStorage.removeItem),
        },
      },
      canSend: () => process.isAlive && this.isOnline && this.userId === userId,
      uploadImage: () => this.server.uploadImage(),
      onSynced: async () => {},
      onError: () => {},
    });
    await this.outbox.load();
    this.outbox.resume();
  }

  /** Requests that are in flight still reach the server, but the killed process stores nothing more. */
  restart() {
    this.process.isAlive = false;
    this.process = { isAlive: true };
    return this.signIn(this.userId);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.outbox.resume();
  }

  buildWrite(id, { recordId = id, orgId = 'jyoti', hasImage = false, ...fields } = {}) {
    const image = hasImage ? { uri: IMAGE_URI, mimeType: 'image/png', orgId } : undefined;
    return { orgId, recordId, image, payload: { id, orgId, recordId, ownerUserId: this.userId }, ...fields };
  }

  enqueue(id, options) {
    return this.outbox.enqueue(this.operation, this.buildWrite(id, options));
  }

  submit(id, options) {
    return this.outbox.submit(this.operation, this.buildWrite(id, options));
  }

  get items() {
    return this.outbox.store.getState().items;
  }

  get storedIds() {
    return [...this.server.records.keys()];
  }
}

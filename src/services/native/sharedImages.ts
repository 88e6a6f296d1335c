import { Linking, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import ReceiveSharingIntent from 'react-native-receive-sharing-intent';
import type { SharedImages } from '..';
import { appLifecycle } from './appLifecycle';
import { crashReporter } from './crashReporter';
import { convertPathToUri } from './filePaths';
import { isShareLink } from './links';

// ShareViewController.swift writes to this directory of this group.
const APP_GROUP = 'group.com.mandali.app';
const INBOX_DIRECTORY_NAME = 'SharedImages';

const listeners = new Set<(uri: string) => void>();
const pendingUris: string[] = [];
let isStarted = false;

function deliverPendingImages(): void {
  if (listeners.size > 0) {
    pendingUris.splice(0).forEach(uri => listeners.forEach(listener => listener(uri)));
  }
}

function receiveImage(path: string): void {
  pendingUris.push(convertPathToUri(path));
  deliverPendingImages();
}

function startAndroidReceiver(): void {
  ReceiveSharingIntent.getReceivedFiles(
    (sharedFiles: { filePath: string }[]) => sharedFiles.forEach(({ filePath }) => receiveImage(filePath)),
    crashReporter.reportError,
  );
}

async function drainInbox(): Promise<void> {
  const directory = `${await RNFS.pathForGroup(APP_GROUP)}/${INBOX_DIRECTORY_NAME}`;
  if (!(await RNFS.exists(directory))) {
    return;
  }
  // A name starts with the time of the share. Any other extension marks a write in progress.
  const names = (await RNFS.readdir(directory)).filter(name => name.endsWith('.jpg')).sort();
  for (const name of names) {
    const path = `${RNFS.CachesDirectoryPath}/${name}`;
    await RNFS.moveFile(`${directory}/${name}`, path);
    receiveImage(path);
  }
}

/** iOS may refuse to let the extension open the app, so the inbox is also read on every return to the foreground. */
function startIosReceiver(): void {
  let lastDrain = Promise.resolve();
  function scheduleDrain(): void {
    lastDrain = lastDrain.then(drainInbox).catch(crashReporter.reportError);
  }
  appLifecycle.subscribe(isForeground => isForeground && scheduleDrain());
  Linking.addEventListener('url', ({ url }) => isShareLink(url) && scheduleDrain());
  scheduleDrain();
}

export const sharedImages: SharedImages = {
  subscribe(listener) {
    listeners.add(listener);
    deliverPendingImages();
    // The library cannot remove its listeners, so the receiver starts once and outlives every subscriber.
    if (!isStarted) {
      isStarted = true;
      const startReceiver = Platform.OS === 'ios' ? startIosReceiver : startAndroidReceiver;
      startReceiver();
    }
    return () => {
      listeners.delete(listener);
    };
  },
};

import { useEffect, useState } from 'react';
import { type SignedImage, toApiUrl } from '../api';
import { useIsConnected } from '../lib/useIsConnected';
import { type Files, useServices } from '../services';
import type { OutboxItem } from './operations';

export type ImageVariant = 'full' | 'thumbnail';

/** `uri` is null while the image loads, and when it is unavailable. */
export interface ImageSource {
  uri: string | null;
  isUnavailable: boolean;
}

const LOADING: ImageSource = { uri: null, isUnavailable: false };
const downloads = new Map<string, Promise<string>>();

/** Downloads an image once and keeps it by its key, so it opens offline and after its URL has expired. */
export function useCachedImage(image: SignedImage | null | undefined, variant: ImageVariant): ImageSource {
  const { files } = useServices();
  const isConnected = useIsConnected();
  const [loaded, setLoaded] = useState<{ name: string; source: ImageSource } | null>(null);
  const name = image ? `${image.key}-${variant}.jpg` : null;
  const path = variant === 'full' ? image?.url : image?.thumbnailUrl;

  useEffect(() => {
    if (!name || !path) {
      return;
    }
    let isCurrent = true;
    void loadImage(files, name, isConnected ? toApiUrl(path) : null)
      .catch(() => null)
      .then(uri => isCurrent && setLoaded({ name, source: { uri, isUnavailable: uri === null } }));
    return () => {
      isCurrent = false;
    };
  }, [files, name, path, isConnected]);

  return loaded && loaded.name === name ? loaded.source : LOADING;
}

export function useQueuedImage(item: OutboxItem | undefined): ImageSource {
  const { files } = useServices();
  const [source, setSource] = useState(LOADING);
  const fileName = item?.image?.fileName;
  useEffect(() => {
    if (fileName) {
      void files.findFile('durable', fileName).then(uri => setSource({ uri, isUnavailable: uri === null }));
    }
  }, [files, fileName]);
  return fileName ? source : LOADING;
}

async function loadImage(files: Files, name: string, url: string | null): Promise<string | null> {
  const cachedUri = await files.findFile('cache', name);
  if (cachedUri || !url) {
    return cachedUri;
  }
  const download = downloads.get(name) ?? files.downloadFile(url, 'cache', name).finally(() => downloads.delete(name));
  downloads.set(name, download);
  return download;
}

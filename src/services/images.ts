import type { Unsubscribe } from './system';

type ImagePickResult = { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  pickImage(): Promise<ImagePickResult>;
}

export interface ImageResizer {
  /** Resolves with the URI of an upright JPEG copy whose longer side is at most `maxSidePixels`. Never enlarges. */
  downscaleImage(uri: string, maxSidePixels: number): Promise<string>;
}

export interface SharedImages {
  /** Reports each image that another app shares, including the one that launched this app. */
  subscribe(listener: (uri: string) => void): Unsubscribe;
}

/** The frame is in pixels of the image. */
export interface TextLine {
  text: string;
  frame: { left: number; top: number; width: number; height: number };
}

export interface TextRecognition {
  /** The lines are in no particular order. */
  recognizeText(uri: string): Promise<TextLine[]>;
}

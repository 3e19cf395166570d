export interface DecodedImageInfo {
  /** As displayed, with the orientation applied. */
  width: number;
  height: number;
  isAnimated: boolean;
  /** Whether EXIF or XMP metadata holds GPS data. */
  hasLocation: boolean;
}

export type OutputMimeType = 'image/jpeg' | 'image/png' | 'image/gif';

/** Both methods detect the format from the bytes and reject with `imageUndecodable`. */
export interface ImageCodec {
  /** Also proves that the first frame decodes, unless the image has over `maxPixelCount` pixels. */
  readImageInfo(path: string, maxPixelCount: number): Promise<DecodedImageInfo>;
  /** Writes an upright copy without metadata. GIF output keeps every frame and its delay. */
  convertImage(sourcePath: string, outputPath: string, mimeType: OutputMimeType): Promise<void>;
}

export type OcrLanguage = 'en' | 'zh' | 'ja';

/** Fractions of the upright image's size, with the origin at the top left. */
export interface BoundingBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface RecognizedLine {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  box: BoundingBox;
  /** The recogniser that produced the line. */
  language: OcrLanguage;
}

export interface OcrService {
  /** Returns the unmerged lines that each recogniser finds in the first frame. */
  recognizeText(path: string): Promise<RecognizedLine[]>;
}

/** A temporary copy that the receiver owns and deletes. */
export interface PickedFile {
  /** Can name an absent file when the system failed to export the item. */
  path: string;
  /** Null when the picker has no meaningful name. */
  name: string | null;
}

export interface ImagePicker {
  /** Returns the original bytes of each photo, or an empty array when the user cancels. */
  pickImages(selectionLimit: number): Promise<PickedFile[]>;
}

export interface DocumentPicker {
  /** Offers images and ZIP archives. Returns an empty array when the user cancels. */
  pickDocuments(): Promise<PickedFile[]>;
}

export type ShareOutcome = 'completed' | 'cancelled';

export interface ShareSheet {
  /** Settles when the sheet closes. Rejects with `shareFailed`. */
  shareFiles(paths: string[]): Promise<ShareOutcome>;
}

export interface Clipboard {
  /** Puts the file's bytes on the clipboard unchanged. */
  copyImage(path: string, mimeType: OutputMimeType): Promise<void>;
  copyText(text: string): Promise<void>;
}

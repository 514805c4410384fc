import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { ExpoWebGLRenderingContext } from 'expo-gl';

import type { Camera } from './camera';
import type { ArMeasure } from '../../../modules/ar-measure/src/types';
import type { OcrReader } from '../../../modules/ocr-reader/src/types';
import type { PackingEngine } from '../../../modules/packing-engine/src/types';
import type { Billing } from '../../../modules/store-billing/src/types';
import type { Database } from '../database/database';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Crypto {
  createUuid(): string;
  /** Returns the digest as lowercase hexadecimal digits. */
  computeSha256(text: string): Promise<string>;
}

export type DeviceLocale = {
  /** The user's languages in order of preference, such as ["de", "en"]. */
  languageCodes: string[];
  regionCode: string | null;
  currencyCode: string | null;
};

/** A file outside the app. Check `sizeBytes` before reading it. */
export type ExternalFile = { name: string; sizeBytes: number; readBytes(): Promise<Uint8Array> };

export interface Files {
  /** Opens the system's file picker. Returns null when the user cancels. */
  pickFile(): Promise<ExternalFile | null>;
  /** Opens a file that the system handed to the app. */
  openFile(uri: string): Promise<ExternalFile>;
  /** Writes `text` to a temporary file and opens the share sheet. */
  shareText(file: { fileName: string; mimeType: string; text: string }): Promise<void>;
  /** Prints `html` to a temporary PDF and opens the share sheet. The page size is in points. */
  sharePdf(file: {
    fileName: string;
    html: string;
    pageSize: { width: number; height: number };
    /** Must equal the margin of the `@page` rule in `html`, which iOS does not read. */
    marginPt: number;
  }): Promise<void>;
}

/** Resolves to a JPEG data URI of what `drawFrame` draws on `gl`. It may call that more than once. */
export type CaptureGlFrame = (
  gl: ExpoWebGLRenderingContext,
  drawFrame: () => void,
) => Promise<string>;

/** Everything that differs between a phone, the dev entry and a test. */
export type Services = {
  packingEngine: PackingEngine;
  billing: Billing;
  arMeasure: ArMeasure;
  ocrReader: OcrReader;
  camera: Camera;
  database: Database;
  keyValueStore: KeyValueStore;
  crypto: Crypto;
  deviceLocale: DeviceLocale;
  files: Files;
  captureGlFrame: CaptureGlFrame;
};

/** An async thunk that reads the `State` part of the store. */
export type Thunk<Result, State = unknown> = ThunkAction<
  Promise<Result>,
  State,
  Services,
  UnknownAction
>;

import type { BaghdadDay } from '@warraq/domain/baghdad-time';
import type { PhotoShape } from '@warraq/domain/image-url';
import type { Language } from '@warraq/domain/language';
import type { Pin } from '@warraq/domain/pin';
import type { Change } from '@warraq/domain/sync';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** The native parts of the phone. An entry point hands them to the app. */
export interface Device {
  storage: KeyValueStore;
  tokenStore: TokenStore;
  network: Network;
  maps: Maps;
  photos: Photos;
  files: Files;
  TimePicker: ComponentType<TimePickerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  alarm: Alarm;
  push: PushGateway;
  /** Null where an app cannot listen from behind others, as on iOS. */
  listener: BackgroundListener | null;
  /** Reports whether the app is in front with the screen on, then every change. */
  watchFront: (listener: (isInFront: boolean) => void) => Unsubscribe;
  /** The phone's own language, which a first launch follows. */
  language: () => Language;
  newId: () => string;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => Unsubscribe;
}

export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

export interface TokenStore {
  read: () => Promise<string | null>;
  save: (token: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface Network {
  /** Reports the present state, then every change. */
  watch: (listener: (connected: boolean) => void) => Unsubscribe;
}

export interface MovableMapProps {
  /** The map moves here whenever this is a new object. */
  focus: Pin;
  /** The seller, and not `focus`, moved the map and left this point at its centre. */
  onMoved: (centre: Pin) => void;
}

export interface Fix extends Pin {
  /** It may be streets or kilometres off, as indoors or with only approximate location allowed. */
  isRough?: boolean;
}

/** Both maps fill their parent and draw no pin: the app lays its own over the centre. */
export interface Maps {
  Still: ComponentType<{ centre: Pin }>;
  Movable: ComponentType<MovableMapProps>;
  /** Asks for permission if needed, and gives up after a few seconds. */
  locate: () => Promise<Fix | 'denied' | 'unavailable'>;
}

/** What FormData takes as a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export type PhotoSource = 'camera' | 'library';

/** Photos wait on the phone, under a name that outlives a restart, until they are sent. */
export interface Photos {
  pick: (
    source: PhotoSource,
    shape: PhotoShape,
  ) => Promise<{ name: string } | 'cancelled' | 'denied'>;
  /** The photo that was being picked when the system ended the app, if it was handed over since. */
  recover: () => Promise<string | null>;
  uriOf: (name: string) => string;
  /** Null if the photo is gone. */
  uploadPart: (name: string) => Promise<UploadPart | null>;
  list: () => string[];
  remove: (name: string) => void;
}

export interface LocalFile {
  uri: string;
  mimeType: string;
}

export interface RemoteFile {
  url: string;
  /** As the customer named it; the device makes it safe. */
  fileName: string;
  mimeType: string;
}

export interface Download extends RemoteFile {
  token: string;
  signal?: AbortSignal;
  /** Called whenever bytes arrive, with 0 while the whole size is unknown. */
  onProgress: (fraction: number) => void;
}

/** A reply that is not the file: a refusal, or a Wi-Fi portal's page. */
export interface RefusedDownload {
  refusedWith: number;
  /** False for the answer of a proxy or a Wi-Fi portal. */
  isFromWarraq: boolean;
  /** Null unless it is JSON. */
  body: unknown;
}

export interface Files {
  /** Rejects when no whole answer arrives, or `signal` ends it. */
  download: (download: Download) => Promise<LocalFile | RefusedDownload>;
  /** Null unless the file was downloaded whole and the system has not cleared it away since. */
  findDownload: (file: RemoteFile) => LocalFile | null;
  share: (file: LocalFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Prints a downloaded PDF or picture, or a page. Resolves when the seller cancels, too. */
  print: (document: { uri: string } | { html: string }) => Promise<void>;
  shareAsPdf: (html: string, fileName: string) => Promise<void>;
  pickSpreadsheet: () => Promise<{ name: string; size: number; part: UploadPart } | 'cancelled'>;
  /** Removes customers' files from the phone. */
  clearDownloads: () => void;
}

/** The picker is open while it is mounted. Times are HH:mm. */
export interface TimePickerProps {
  title: string;
  value: string;
  onPick: (time: string) => void;
  onDismiss: () => void;
}

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  title: string;
  value: BaghdadDay;
  earliest: BaghdadDay;
  onPick: (day: BaghdadDay) => void;
  onDismiss: () => void;
}

/** The shop's bell. Behind other apps, the alert shows as its notification. */
export interface Alarm {
  /** Sounds and vibrates until stopped. While it does, another call only changes the alert. */
  ring: (alert: LocalAlert) => void;
  stop: () => void;
  /** Sounds and vibrates once. */
  chime: (alert: LocalAlert) => void;
}

/** Keeps the app running behind others and with the screen off, under a quiet notification. */
export interface BackgroundListener {
  /** Starts afresh, since the system may have ended it unseen. It works only from the front. */
  start: (notice: Pick<LocalAlert, 'title' | 'body'>) => Promise<'started' | 'refused'>;
  stop: () => void;
  /** Whether battery saving may end it. */
  isBatteryLimited: () => Promise<boolean>;
}

export type PermissionState = 'granted' | 'askable' | 'denied';

export interface PushRegistration {
  serverUrl: string;
  token: string;
  /** Called on every connection, since messages sent in the gap are lost. */
  onConnect: () => void;
  /** The server ended or refused the link: the session may be over. */
  onRefused: () => void;
}

export type AlertPath = `/${'order' | 'delivery' | 'note'}/${string}`;

export interface LocalAlert {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path?: AlertPath;
}

/** What the system calls each kind of alert in its settings, and the button on a ringing one. */
export type AlertNames = Record<'ring' | 'ringInApp' | 'updates' | 'silence', string>;

export interface PushGateway {
  register: (registration: PushRegistration) => Unsubscribe;
  /** The app takes a message only as a cue to sync, which also names what lost messages did. */
  onMessage: (handler: (changes: Change[]) => void) => Unsubscribe;
  permissionState: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Comes before any alert, and before permission is requested. */
  nameAlerts: (names: AlertNames) => void;
  /** Shows nothing while the app is in front, where its own screens tell. */
  showAlert: (alert: LocalAlert, sound: 'usual' | 'none') => void;
  clearAlerts: () => void;
  /** Also gets the tap that opened the app. */
  onAlertOpened: (handler: (path: AlertPath) => void) => Unsubscribe;
  onAlertSilenced: (handler: () => void) => Unsubscribe;
}

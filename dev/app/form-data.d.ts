import type { UploadPart } from '@warraq/mobile/device/device';

// This project sees the browser's FormData type, which lacks the phone's kind of file.
declare global {
  interface FormData {
    append(name: string, value: UploadPart): void;
  }
}

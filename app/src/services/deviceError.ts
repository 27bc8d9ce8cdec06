import { t } from 'i18next';

type DeviceErrorCode =
  | 'atLimit'
  | 'copyRefused'
  | 'microphoneUnavailable'
  | 'recordingInOtherTab'
  | 'storageFull';

/** A failure of the phone or browser, with a message fit to show. */
export class DeviceError extends Error {
  override name = 'DeviceError';

  constructor(
    readonly code: DeviceErrorCode,
    cause?: unknown,
  ) {
    super(t(`device.${code}`), { cause });
  }
}

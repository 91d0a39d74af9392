import {
  type DownloadQuery,
  type DownloadReply,
  type HostInfo,
  type LoginReply,
  type LoginRequest,
  type RefusalCode,
  type RegisterReply,
  type RegisterRequest,
  RuleError,
  type UploadEntry,
  type UploadReply,
} from '@route-sales/core';

import type { PackedBody } from '../compression/port';

export class HostError extends RuleError {
  constructor(
    readonly code: RefusalCode | 'unreachable',
    message: string,
  ) {
    super(message);
  }
}

export function isRefusal(error: unknown, code: RefusalCode): error is HostError {
  return error instanceof HostError && error.code === code;
}

export interface Credentials {
  token: string;
  licenseKey: string;
  syncToken: string;
}

/** The sync server, as the phone sees it. Every failure is a `HostError`. */
export interface Host {
  describe(): Promise<HostInfo>;
  login(request: LoginRequest): Promise<LoginReply>;
  register(credentials: Credentials, request: RegisterRequest): Promise<RegisterReply>;
  /** `packed` is the records' `packUpload`, from a caller that made it ahead of time. */
  upload(credentials: Credentials, records: UploadEntry[], packed?: PackedBody): Promise<UploadReply>;
  download(credentials: Credentials, query: DownloadQuery): Promise<DownloadReply>;
}

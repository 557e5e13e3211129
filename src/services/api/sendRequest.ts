import type {ThunkAction, UnknownAction} from '@reduxjs/toolkit';
import axios, {type AxiosResponse} from 'axios';
import {sessionEnded} from '../../core/actions';
import type {Runtime} from '../../core/runtime';
import type {FileStore} from '../../platform';
import type {SessionState} from '../session/sessionSlice';
import {serverReached, serverUnreachable} from '../sync/connectionSlice';
import {isApiError, type ApiError} from './errors';

const REQUEST_TIMEOUT = 15_000;
const UPLOAD_TIMEOUT = 120_000;

export interface Upload {
  /** The JPEG file to send as the form part `image`. */
  uri: string;
  fields?: Record<string, string>;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
  upload?: Upload;
  signal?: AbortSignal;
}

export type ApiResult<Data> =
  {data: Data; error?: undefined} | {data?: undefined; error: ApiError};

/** Rejects when the file cannot be read. */
const buildForm = async (files: FileStore, {uri, fields = {}}: Upload) => {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  await files.appendToForm(form, 'image', uri);
  return form;
};

/** Sends one request with the access token, and tracks server time, reachability and 401s. */
export const sendRequest =
  <Data>({
    upload,
    body,
    ...request
  }: ApiRequest): ThunkAction<
    Promise<ApiResult<Data>>,
    {session: SessionState},
    Runtime,
    UnknownAction
  > =>
  async (dispatch, getState, {services}) => {
    const {accessToken} = getState().session;
    const form =
      upload && (await buildForm(services.files, upload).catch(() => null));
    if (form === null) {
      return {error: {code: 'invalid_image'}};
    }
    const sentAt = Date.now();
    let response: AxiosResponse<Data>;
    try {
      response = await axios.request({
        ...request,
        baseURL: services.apiUrl,
        data: form ?? body,
        headers: {
          ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
          // On React Native axios would otherwise label a form as URL-encoded.
          ...(upload && {'Content-Type': 'multipart/form-data'}),
        },
        timeout: upload ? UPLOAD_TIMEOUT : REQUEST_TIMEOUT,
        onUploadProgress:
          upload && (({progress = 0}) => upload.onProgress?.(progress)),
        validateStatus: null,
      });
    } catch (error) {
      if (!axios.isCancel(error)) {
        dispatch(serverUnreachable());
      }
      return {error: {code: 'network'}};
    }

    // A response without the header comes from a proxy or a captive portal.
    const serverTime = Number(response.headers['x-server-time']);
    if (!serverTime) {
      if (response.status === 413) {
        return {error: {code: 'payload_too_large'}};
      }
      dispatch(serverUnreachable());
      return {error: {code: 'network'}};
    }
    dispatch(serverReached({serverTime, sentAt, receivedAt: Date.now()}));
    if (
      response.status === 401 &&
      accessToken &&
      accessToken === getState().session.accessToken
    ) {
      dispatch(sessionEnded());
    }
    if (response.status < 400) {
      return {data: response.data};
    }
    return {
      error: {
        code: isApiError(response.data) ? response.data.code : 'internal',
      },
    };
  };

import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {ApiError} from './errors';
import {sendRequest, type ApiRequest, type ApiResult} from './sendRequest';
import {TAG_TYPES} from './tags';

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (
  request,
  {dispatch, signal},
) => dispatch<Promise<ApiResult<unknown>>>(sendRequest({...request, signal}));

/** The generated endpoints are injected into this API. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // By default a pending upload would hold back every refetch.
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: 600,
  endpoints: () => ({}),
});

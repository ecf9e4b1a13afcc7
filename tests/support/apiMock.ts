import AxiosMockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/services/api/httpClient';

/** Answers the app's requests, and is reset before each test. A request without a handler gets 404. */
export const apiMock = new AxiosMockAdapter(httpClient);

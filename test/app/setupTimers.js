import { NOW } from './clubFixture';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

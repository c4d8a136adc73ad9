import { randomUUID } from 'node:crypto';

export const createEmail = () => `${randomUUID()}@firm.test`;

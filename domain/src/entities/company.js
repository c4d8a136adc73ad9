import { z } from 'zod';
import { MAX_LINE_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import {
  defineEnum,
  defineFileKey,
  defineNumber,
  defineString,
  defineText,
  makeOptional,
} from './fields.js';

/** Each account has one company, which every device addresses by this id. */
export const COMPANY_ID = '00000000-0000-0000-0000-000000000000';

export const company = {
  name: 'company',
  table: 'companies',
  path: '/companies',
  operations: ['update'],
  fields: {
    name: makeOptional(defineText(MAX_NAME_LENGTH)),
    logoKey: makeOptional(defineFileKey()),
    accentColor: makeOptional(defineString(z.string().regex(/^#[0-9a-fA-F]{6}$/))),
    footerText: makeOptional(defineText(MAX_LINE_LENGTH)),
    defaultCoverTitle: makeOptional(defineText(MAX_NAME_LENGTH)),
    approvalText: makeOptional(defineText(MAX_LINE_LENGTH)),
    authorLine: makeOptional(defineText(MAX_LINE_LENGTH)),
    paperSize: makeOptional(defineEnum(['a4', 'letter'])),
    audioRetentionDays: makeOptional(defineNumber(z.int().min(1).max(3650))),
  },
  serverFields: {},
};

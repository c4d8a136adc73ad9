import { getNativeState } from './nativeState.js';
import { requestPermission } from './permissions.js';

export const ContactField = {
  FULL_NAME: 'fullName',
  COMPANY: 'company',
  JOB_TITLE: 'jobTitle',
  EMAILS: 'emails',
};

export const Contact = { getAllDetails: async () => getNativeState().contacts };

export const requestPermissionsAsync = async () => requestPermission('contacts');

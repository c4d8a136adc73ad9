import {
  captureAccount,
  captureNoCredit,
  captureProjectDeletion,
  captureRefusedChange,
} from './account.js';
import { captureEmptyTabs, captureFirstProject, captureTour } from './firstLaunch.js';
import {
  captureFirstDraft,
  capturePhotoTools,
  captureSending,
  captureSignIn,
} from './firstMinutes.js';
import { captureHandover } from './handover.js';
import { captureAudioImport, captureFailedProcessing, captureRecorder } from './recording.js';
import {
  captureMemberSettings,
  captureOpenItems,
  captureRecorderWithItems,
  captureSampleMinutes,
  captureSampleProject,
  captureSearch,
} from './sampleProject.js';
import { captureAcceptance, captureDiary } from './sections.js';

/** Each account starts on a fresh install, and each flow where the previous one ended. */
export const FLOWS_BY_ACCOUNT = {
  guest: [
    captureTour,
    captureEmptyTabs,
    captureFirstProject,
    captureAudioImport,
    captureRecorder,
    captureFailedProcessing,
    captureFirstDraft,
    capturePhotoTools,
    captureSignIn,
    captureSending,
    captureRefusedChange,
    captureNoCredit,
    captureProjectDeletion,
    captureAccount,
  ],
  sample: [
    captureSampleProject,
    captureSampleMinutes,
    captureOpenItems,
    captureRecorderWithItems,
    captureHandover,
    captureDiary,
    captureAcceptance,
    captureSearch,
    captureMemberSettings,
  ],
};

import {
  captureAccount,
  captureExpiredSession,
  captureMemberSettings,
  captureNoCredit,
  captureProjectDeletion,
  captureSignOut,
  captureSyncProblems,
} from './account.js';
import {
  captureEmptyTabs,
  captureFirstPeople,
  captureFirstProject,
  captureTour,
} from './firstLaunch.js';
import {
  captureFirstDraft,
  capturePhotoTools,
  captureSending,
  captureSignIn,
} from './firstMinutes.js';
import { captureHandover } from './handover.js';
import {
  captureAudioImport,
  captureFailedProcessing,
  captureRecorder,
  captureRecorderWithItems,
} from './recording.js';
import { captureSampleDraft, captureSentMinutes, captureUnfetchedFiles } from './sampleMinutes.js';
import { captureOpenItems, captureSampleProject, captureSearch } from './sampleProject.js';
import {
  captureDiary,
  captureProposedFigures,
  captureProposedValues,
  captureSignatures,
  captureWrittenMinutes,
} from './sections.js';

/** Each account starts on a fresh install, and each flow where the previous one ended. */
export const FLOWS_BY_ACCOUNT = {
  guest: [
    captureTour,
    captureEmptyTabs,
    captureFirstProject,
    captureFirstPeople,
    captureAudioImport,
    captureRecorder,
    captureFailedProcessing,
    captureFirstDraft,
    capturePhotoTools,
    captureSignIn,
    captureSending,
    captureSyncProblems,
    captureNoCredit,
    captureProjectDeletion,
    captureAccount,
    captureSignOut,
  ],
  sample: [
    captureSampleProject,
    captureUnfetchedFiles,
    captureSampleDraft,
    captureSentMinutes,
    captureRecorderWithItems,
    captureHandover,
    captureWrittenMinutes,
    captureDiary,
    captureProposedValues,
    captureProposedFigures,
    captureSignatures,
    captureOpenItems,
    captureSearch,
    captureMemberSettings,
    captureExpiredSession,
  ],
};

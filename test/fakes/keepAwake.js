import { getNativeState } from './nativeState.js';

export async function activateKeepAwakeAsync(tag) {
  getNativeState().wakeLockTags.add(tag);
}

export async function deactivateKeepAwake(tag) {
  getNativeState().wakeLockTags.delete(tag);
}

import { getNativeState, hasNativeState } from './nativeState.js';

export const isRunningInExpoGo = () => hasNativeState() && getNativeState().isExpoGo;

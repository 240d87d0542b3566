import { END_OF_UTTERANCE, splitWords } from '@cytally/domain';
import {
  ExpoSpeechRecognitionModule as speechModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { SpeechFailure, SpeechListener } from '@/services/speech-service';

type ErrorCode = ExpoSpeechRecognitionErrorCode;

const RESTART_DELAY_MS = 50;
const RETRY_DELAY_MS = 300;
const MAX_RETRY_COUNT = 3;
const START_TIMEOUT_MS = 6000;
const ABORT_TIMEOUT_MS = 1000;
/** A run that ends sooner without any result did not end because of silence. */
const MIN_SILENT_RUN_MS = 500;
const SILENCE_ERROR_CODES: ErrorCode[] = ['no-speech', 'speech-timeout'];

/** Returns null for an error that a restart can fix. */
function getImmediateFailure(errorCode: ErrorCode, isOnDevice: boolean): SpeechFailure | null {
  if (errorCode === 'not-allowed') return 'denied';
  if (errorCode === 'interrupted') return 'interrupted';
  // iOS reports missing language assets and disabled dictation as 'service-not-allowed'.
  if (errorCode === 'language-not-supported' || errorCode === 'service-not-allowed') {
    return isOnDevice ? 'language_missing' : 'unavailable';
  }
  return null;
}

function getRepeatedFailure(errorCode: ErrorCode | null, isOnDevice: boolean): SpeechFailure {
  if (errorCode === 'audio-capture') return 'interrupted';
  return errorCode === 'network' && !isOnDevice ? 'offline' : 'unavailable';
}

/** Resolves when the native module has stopped, so that its `end` reaches no later listener. */
function abortRecognition(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = speechModule.addListener('end', finishAbort);
    const timer = setTimeout(finishAbort, ABORT_TIMEOUT_MS);
    function finishAbort() {
      subscription.remove();
      clearTimeout(timer);
      resolve();
    }
    speechModule.abort();
  });
}

/**
 * On-device iOS 17 ends an utterance with an interim result that has a confidence, and may then
 * start a new transcript. Only that tells "seg" said again from the same result sent again.
 */
function createResultForwarder(listener: SpeechListener, isOnDevice: boolean) {
  let scoredWordCount = 0;
  return function forwardResult({ isFinal, results: [result] }: ExpoSpeechRecognitionResultEvent) {
    const transcript = result?.transcript ?? '';
    if (Platform.OS === 'ios' && isOnDevice) {
      const wordCount = splitWords(transcript).length;
      const isScored = (result?.confidence ?? 0) > 0;
      const isNewTranscript = !isFinal && !isScored && wordCount <= scoredWordCount;
      if (isNewTranscript) listener.onResult(END_OF_UTTERANCE);
      scoredWordCount = isScored && !isFinal ? wordCount : 0;
    }
    listener.onResult({ transcript, isFinal });
  };
}

/** Restarts the native recognizer whenever it ends, until it is stopped or keeps failing. */
function keepRecognizing(options: ExpoSpeechRecognitionOptions, listener: SpeechListener) {
  const isOnDevice = options.requiresOnDeviceRecognition === true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let run: { startedAt: number; hasResult: boolean; errorCode: ErrorCode | null } | null = null;
  let forwardResult = createResultForwarder(listener, isOnDevice);
  let hasStarted = false;
  let retryCount = 0;

  function startRun() {
    run = { startedAt: Date.now(), hasResult: false, errorCode: null };
    forwardResult = createResultForwarder(listener, isOnDevice);
    timer = setTimeout(() => listener.onFailure('unavailable'), START_TIMEOUT_MS);
    speechModule.start(options);
  }

  function handleStart() {
    if (run) clearTimeout(timer);
    if (!hasStarted) listener.onStart();
    hasStarted = true;
  }

  function handleResult(event: ExpoSpeechRecognitionResultEvent) {
    if (!run) return;
    run.hasResult = true;
    forwardResult(event);
  }

  function handleError({ error }: { error: ErrorCode }) {
    const failure = getImmediateFailure(error, isOnDevice);
    if (failure) listener.onFailure(failure);
    else if (run && !SILENCE_ERROR_CODES.includes(error)) run.errorCode = error;
  }

  function handleEnd() {
    // Android can send `end` twice for one run.
    if (!run) return;
    const { startedAt, hasResult, errorCode } = run;
    const wasSilent = errorCode === null && Date.now() - startedAt >= MIN_SILENT_RUN_MS;
    run = null;
    retryCount = hasResult || wasSilent ? 0 : retryCount + 1;
    clearTimeout(timer);
    timer = setTimeout(startRun, RESTART_DELAY_MS + retryCount * RETRY_DELAY_MS);
    listener.onResult(END_OF_UTTERANCE);
    if (retryCount > MAX_RETRY_COUNT) listener.onFailure(getRepeatedFailure(errorCode, isOnDevice));
  }

  const subscriptions = [
    speechModule.addListener('start', handleStart),
    speechModule.addListener('result', handleResult),
    speechModule.addListener('nomatch', () => listener.onResult(END_OF_UTTERANCE)),
    speechModule.addListener('error', handleError),
    speechModule.addListener('end', handleEnd),
  ];
  startRun();

  return function stopRecognizing(): Promise<void> {
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
    return abortRecognition();
  };
}

/** Returns a function that starts recognition and returns the function that stops it. */
export function createContinuousRecognition() {
  let idlePromise = Promise.resolve();

  return function startRecognition(
    options: ExpoSpeechRecognitionOptions,
    listener: SpeechListener,
  ) {
    let isStopped = false;
    let stopRecognizing: (() => Promise<void>) | undefined;

    function stopRecognition() {
      if (!isStopped && stopRecognizing) idlePromise = stopRecognizing();
      isStopped = true;
    }

    const guardedListener: SpeechListener = {
      onStart: listener.onStart,
      onResult(result) {
        if (!isStopped) listener.onResult(result);
      },
      onFailure(failure) {
        if (isStopped) return;
        stopRecognition();
        listener.onFailure(failure);
      },
    };
    void idlePromise.then(() => {
      if (!isStopped) stopRecognizing = keepRecognizing(options, guardedListener);
    });
    return stopRecognition;
  };
}

import { alignTranscript, listWords, type VoiceRevision } from './align-transcript';
import { parsePhrases, type VoiceContext, type VoicePhrase } from './parse-transcript';
import { splitWords } from './split-words';

/** How long a phrase must stay unchanged in interim results before it is committed. */
const STABILITY_TIMEOUT_MS = 400;
/** The timeout of a phrase that the next word could change. A longer silence is a pause. */
export const EXTENDED_TIMEOUT_MS = 900;
/** After this long without a result, a recognizer no longer revises its last words. */
const SETTLED_TIMEOUT_MS = 2500;

export interface RecognitionResult {
  /** The whole utterance so far. An empty final result ends the utterance as last reported. */
  transcript: string;
  isFinal: boolean;
}

export const END_OF_UTTERANCE: RecognitionResult = { transcript: '', isFinal: true };

/** Follows one recognizer's results, so that each spoken word is committed exactly once. */
interface TranscriptTracker {
  committedPhrases: VoicePhrase[];
  pendingWords: { word: string; receivedAt: number }[];
  /** The last words of the previous final result, which the next result may continue. */
  carriedWords: string[];
  lastResultAt: number;
}

export interface TrackerUpdate {
  tracker: TranscriptTracker;
  /** The newly committed phrases, in spoken order. */
  phrases: VoicePhrase[];
  revision?: VoiceRevision | null;
}

export const EMPTY_TRACKER: TranscriptTracker = {
  committedPhrases: [],
  pendingWords: [],
  carriedWords: [],
  lastResultAt: 0,
};

function parsePendingPhrases({ pendingWords }: TranscriptTracker, context: VoiceContext) {
  return parsePhrases(
    pendingWords.map(({ word }) => word),
    context,
  );
}

/** Returns each pending phrase with the time from which it may be committed. */
function schedulePhrases(tracker: TranscriptTracker, context: VoiceContext) {
  const phrases = parsePendingPhrases(tracker, context);
  let endIndex = 0;
  return phrases.map((phrase, index) => {
    endIndex += phrase.words.length;
    // The following word can still be revised into the rest of a compound name.
    const decidingWord = tracker.pendingWords[endIndex] ?? tracker.pendingWords.at(-1);
    const isClosedByNextPhrase = phrases[index + 1] && !phrases[index + 1]?.blocksNextCell;
    const isOpen = phrase.isExtendable && !isClosedByNextPhrase;
    const timeoutMs = isOpen ? EXTENDED_TIMEOUT_MS : STABILITY_TIMEOUT_MS;
    return { phrase, dueAt: (decidingWord?.receivedAt ?? 0) + timeoutMs };
  });
}

/** `phrases` are the first of the pending phrases. */
function commitPhrases(tracker: TranscriptTracker, phrases: VoicePhrase[]): TrackerUpdate {
  const committedPhrases = [...tracker.committedPhrases, ...phrases];
  const pendingWords = tracker.pendingWords.slice(listWords(phrases).length);
  return { tracker: { ...tracker, committedPhrases, pendingWords }, phrases };
}

/** Returns when `commitStablePhrases` next has a phrase to commit, or null if none is pending. */
export function getNextCommitTime(tracker: TranscriptTracker, context: VoiceContext) {
  return schedulePhrases(tracker, context)[0]?.dueAt ?? null;
}

export function commitStablePhrases(
  tracker: TranscriptTracker,
  context: VoiceContext,
  now: number,
): TrackerUpdate {
  const phrases: VoicePhrase[] = [];
  for (const { phrase, dueAt } of schedulePhrases(tracker, context)) {
    if (dueAt > now) break;
    phrases.push(phrase);
  }
  return commitPhrases(tracker, phrases);
}

/** Commits without waiting. A last phrase that blocks the next cell stays, to keep blocking it. */
export function commitPendingPhrases(
  tracker: TranscriptTracker,
  context: VoiceContext,
): TrackerUpdate {
  const phrases = parsePendingPhrases(tracker, context);
  return commitPhrases(tracker, phrases.at(-1)?.blocksNextCell ? phrases.slice(0, -1) : phrases);
}

/** Commits everything, because no later word can continue the utterance. */
export function endUtterance(tracker: TranscriptTracker, context: VoiceContext): TrackerUpdate {
  return { tracker: EMPTY_TRACKER, phrases: parsePendingPhrases(tracker, context) };
}

/** A final result can end in the middle of a compound name, so an extendable last phrase stays. */
function commitFinalResult(tracker: TranscriptTracker, context: VoiceContext): TrackerUpdate {
  const phrases = parsePendingPhrases(tracker, context);
  const lastPhrase = phrases.at(-1);
  if (!lastPhrase?.isExtendable) return endUtterance(tracker, context);
  const pendingWords = tracker.pendingWords.slice(-lastPhrase.words.length);
  return {
    tracker: { ...EMPTY_TRACKER, pendingWords, carriedWords: lastPhrase.words },
    phrases: phrases.slice(0, -1),
  };
}

/** Returns the words of the recognizer's previous result. */
function listReportedWords({ committedPhrases, pendingWords, carriedWords }: TranscriptTracker) {
  const words = [...listWords(committedPhrases), ...pendingWords.map(({ word }) => word)];
  return words.slice(carriedWords.length);
}

/** iOS 17 can start a new transcript after a pause without a final result for the previous one. */
function isNewUtterance(
  tracker: TranscriptTracker,
  words: string[],
  context: VoiceContext,
  now: number,
): boolean {
  const silenceMs = now - tracker.lastResultAt;
  const reportedWords = listReportedWords(tracker);
  const isContinuation = words.join('').startsWith(reportedWords.join(''));
  if (silenceMs < EXTENDED_TIMEOUT_MS || isContinuation) return false;

  const phraseCount = parsePhrases(words, context).length;
  const reportedPhraseCount = tracker.committedPhrases.length;
  if (silenceMs < SETTLED_TIMEOUT_MS) return phraseCount * 3 <= reportedPhraseCount;
  return phraseCount === 1 || phraseCount * 2 <= reportedPhraseCount;
}

function replaceWords(
  tracker: TranscriptTracker,
  words: string[],
  context: VoiceContext,
  now: number,
) {
  const allWords = [...tracker.carriedWords, ...words];
  const { committedPhrases, revision } = alignTranscript(
    tracker.committedPhrases,
    allWords,
    context,
  );
  let isUnchanged = true;
  const pendingWords = allWords.slice(listWords(committedPhrases).length).map((word, index) => {
    const previous = tracker.pendingWords[index];
    isUnchanged &&= previous?.word === word;
    return isUnchanged && previous ? previous : { word, receivedAt: now };
  });
  return { tracker: { ...tracker, committedPhrases, pendingWords, lastResultAt: now }, revision };
}

export function trackResult(
  tracker: TranscriptTracker,
  { transcript, isFinal }: RecognitionResult,
  context: VoiceContext,
  now: number,
): TrackerUpdate {
  const words = splitWords(transcript);
  if (words.length === 0)
    return isFinal ? endUtterance(tracker, context) : { tracker, phrases: [] };

  if (!isFinal && isNewUtterance(tracker, words, context, now)) {
    const { phrases } = endUtterance(tracker, context);
    return { tracker: replaceWords(EMPTY_TRACKER, words, context, now).tracker, phrases };
  }

  // An interim result can lose committed words that the next one has again.
  const committedKey = listWords(tracker.committedPhrases).join('');
  const key = [...tracker.carriedWords, ...words].join('');
  const isTruncated = key.length < committedKey.length && committedKey.startsWith(key);
  if (!isFinal && isTruncated) return { tracker: { ...tracker, lastResultAt: now }, phrases: [] };

  const replaced = replaceWords(tracker, words, context, now);
  const update = isFinal
    ? commitFinalResult(replaced.tracker, context)
    : commitStablePhrases(replaced.tracker, context, now);
  return { ...update, revision: replaced.revision };
}

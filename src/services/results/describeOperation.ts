import type { Operation, OperationType, Schemas } from '../../types/api';
import { getErrorMessage } from '../api/errorMessages';
import { describeAnalyze } from './describeAnalyze';
import { describeLiveness } from './describeLiveness';
import { describeRecognize } from './describeRecognize';
import { describeVerify, VERIFY_PHOTO_NAMES } from './describeVerify';
import { describeWink } from './describeWink';
import type { DescriptionOptions, ResultDescription } from './types';

export const OPERATION_LABELS: Record<OperationType, string> = {
  verify: 'Verify',
  recognize: 'Recognize',
  analyze: 'Analyze',
  liveness: 'Liveness',
  wink: 'Wink',
};

const PENDING_MESSAGE = {
  title: 'Still running',
  advice: 'The server hasn’t finished this check.',
};

function describeIncomplete({
  status,
  errorCode,
  resultJson: { imageIndex },
}: Schemas['IncompleteOperation']): ResultDescription {
  const isPending = status === 'pending';
  const confidenceLabel = isPending ? 'Pending' : 'Failed';
  const { title, advice } = isPending ? PENDING_MESSAGE : getErrorMessage({ errorCode });
  const message =
    imageIndex === undefined
      ? advice
      : `The ${VERIFY_PHOTO_NAMES[imageIndex]} couldn’t be used. ${advice}`;
  return {
    outcome: title,
    confidenceLabel,
    isPositive: false,
    photos: [],
    blocks: [
      { kind: 'status', title, message, isPending },
      { kind: 'metric', label: 'Status', value: confidenceLabel },
    ],
  };
}

/** A new operation type needs only a case here to get its card, history row and exports. */
export function describeOperation(
  operation: Operation,
  options: DescriptionOptions,
): ResultDescription {
  if (operation.status !== 'done') {
    return describeIncomplete(operation);
  }
  const context = { ...options, imageRefs: operation.inputImageRefs };
  switch (operation.type) {
    case 'verify':
      return describeVerify(operation.resultJson, context);
    case 'recognize':
      return describeRecognize(operation.resultJson, context);
    case 'analyze':
      return describeAnalyze(operation.resultJson, context);
    case 'liveness':
      return describeLiveness(operation.resultJson, context);
    case 'wink':
      return describeWink(operation.resultJson, context);
  }
}

/** The outcome as a screen reader says it. */
export function formatSpokenOutcome(
  { status }: Operation,
  { outcome, confidenceLabel }: ResultDescription,
): string {
  return status === 'done'
    ? `${outcome}, ${confidenceLabel} confidence`
    : `${outcome}, ${confidenceLabel}`;
}

import { copyWithStructuralSharing } from "@reduxjs/toolkit/query/react";

/** Wraps `compute` so that each part of a result that equals the previous result's is reused. */
export function shareStructure<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let previousResult: Result | undefined;
  return (...args) => {
    previousResult = copyWithStructuralSharing(previousResult, compute(...args));
    return previousResult;
  };
}

import { errorReportSchema, MAX_REPORTED_FRAMES, type ErrorReport } from "@dawnstand/contract";

/** A line of a Hermes stack, such as `at save (address at index.android.bundle:1:2345)`. */
const FRAME_PATTERN = /^ +at (?:([\w$.]{1,60}) \()?.*:(\d{1,7}):(\d{1,9})\)?$/gm;

function listFrames({ message, stack = "" }: Error): string[] {
  // The stack starts with the message, whose lines can look like frames.
  const matches = [...stack.replace(message, "").matchAll(FRAME_PATTERN)];
  return matches
    .slice(0, MAX_REPORTED_FRAMES)
    .map(([, functionName = "anonymous", line, column]) => `${functionName}@${line}:${column}`);
}

/** Omits the error's message and file paths: a library may quote a name, a number or a URL in them. */
export function describeError(
  error: unknown,
): Pick<ErrorReport, "error_name" | "error_code" | "frames"> {
  if (!(error instanceof Error)) return { frames: [] };
  const { shape } = errorReportSchema;
  return {
    error_name: shape.error_name.safeParse(error.name).data,
    error_code: "code" in error ? shape.error_code.safeParse(error.code).data : undefined,
    frames: listFrames(error),
  };
}

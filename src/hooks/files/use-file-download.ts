import { FILE_SCHEMAS, type FileRequest } from "@/src/api/file-requests";
import { useServices } from "@/src/context/ServicesContext";
import { useAsyncAction } from "@/src/hooks/use-async-action";
import { useLocale } from "@/src/hooks/use-locale";
import { useAppDispatch } from "@/src/store/hooks";
import { sendRequest } from "@/src/store/requests/send-request";

/** Downloads a file in the app's locale and opens it in the share sheet. */
export function useFileDownload(request: FileRequest, onError?: (errorCode: string) => void) {
  const dispatch = useAppDispatch();
  const { files, logger } = useServices();
  const { locale } = useLocale();

  async function shareFile({
    format,
    url,
    params,
    fileName,
    title,
  }: FileRequest): Promise<string | null> {
    const { data, error } = await dispatch(
      sendRequest({
        url,
        params: { ...params, locale },
        responseType: "arraybuffer",
        schema: FILE_SCHEMAS[format],
      }),
    );
    if (error) return error.code;
    try {
      await files.shareFile({ format, fileName, title, bytes: data });
      return null;
    } catch (shareError) {
      logger.logError("Failed to share a file.", shareError);
      return "share_failed";
    }
  }

  return useAsyncAction(async () => {
    const errorCode = await shareFile(request);
    if (errorCode) onError?.(errorCode);
    return errorCode;
  });
}

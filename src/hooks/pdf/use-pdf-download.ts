import { pdfSchema, type PdfRequest } from "@/src/api/pdf-requests";
import { useServices } from "@/src/context/ServicesContext";
import { useAsyncAction } from "@/src/hooks/use-async-action";
import { useLocale } from "@/src/hooks/use-locale";
import { useAppDispatch } from "@/src/store/hooks";
import { sendRequest } from "@/src/store/requests/send-request";

/** Downloads a PDF in the app's locale and opens it in the share sheet. */
export function usePdfDownload(request: PdfRequest, onError?: (errorCode: string) => void) {
  const dispatch = useAppDispatch();
  const { files, logger } = useServices();
  const { locale } = useLocale();

  async function sharePdf({ url, params, fileName, title }: PdfRequest): Promise<string | null> {
    const { data, error } = await dispatch(
      sendRequest({
        url,
        params: { ...params, locale },
        responseType: "arraybuffer",
        schema: pdfSchema,
      }),
    );
    if (error) return error.code;
    try {
      await files.sharePdf({ fileName, title, bytes: data });
      return null;
    } catch (shareError) {
      logger.logError("Failed to share a PDF.", shareError);
      return "share_failed";
    }
  }

  return useAsyncAction(async () => {
    const errorCode = await sharePdf(request);
    if (errorCode) onError?.(errorCode);
    return errorCode;
  });
}

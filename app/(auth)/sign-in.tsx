import { StandaloneScreen } from "@/src/components/shell/StandaloneScreen";
import { UnreadableStorageScreen } from "@/src/components/shell/UnreadableStorageScreen";
import { BrandHeader } from "@/src/components/sign-in/BrandHeader";
import { EmailForm } from "@/src/components/sign-in/EmailForm";
import { PasskeySignInButton } from "@/src/components/sign-in/PasskeySignInButton";
import { PrivacyPolicyButton } from "@/src/components/sign-in/PrivacyPolicyButton";
import { SignOutReasonNotice } from "@/src/components/sign-in/SignOutReasonNotice";
import { useServices } from "@/src/context/ServicesContext";
import { useAppSelector } from "@/src/store/hooks";
import { selectUnreadableKey } from "@/src/store/session/slice";

export default function SignInScreen() {
  const { passkeys } = useServices();
  const unreadableKey = useAppSelector(selectUnreadableKey);
  if (unreadableKey !== null) return <UnreadableStorageScreen storageKey={unreadableKey} />;

  return (
    <StandaloneScreen testID="sign-in-screen">
      <BrandHeader />
      <SignOutReasonNotice />
      <EmailForm />
      {passkeys.isSupported() && <PasskeySignInButton />}
      <PrivacyPolicyButton />
    </StandaloneScreen>
  );
}

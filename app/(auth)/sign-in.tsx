import { StandaloneScreen } from "@/src/components/shell/StandaloneScreen";
import { BrandHeader } from "@/src/components/sign-in/BrandHeader";
import { EmailForm } from "@/src/components/sign-in/EmailForm";
import { PasskeySignInButton } from "@/src/components/sign-in/PasskeySignInButton";
import { SignOutReasonNotice } from "@/src/components/sign-in/SignOutReasonNotice";
import { useServices } from "@/src/context/ServicesContext";

export default function SignInScreen() {
  const { passkeys } = useServices();
  return (
    <StandaloneScreen testID="sign-in-screen">
      <BrandHeader />
      <SignOutReasonNotice />
      <EmailForm />
      {passkeys.isSupported() && <PasskeySignInButton />}
    </StandaloneScreen>
  );
}

export const SignInContainer = () => null;

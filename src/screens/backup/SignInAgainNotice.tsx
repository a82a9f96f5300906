export const SignInAgainNotice = () => null;

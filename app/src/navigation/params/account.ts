export type AccountParams = {
  Account: undefined;
  DeleteAccount: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  Support: undefined;
};

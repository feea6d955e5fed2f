export type CoachParams = {
  Diet: undefined;
  Pantry: undefined;
};

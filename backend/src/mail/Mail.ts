export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Mail {
  /** Rejects with a 503 when the letter could not be handed over. */
  send(letter: Letter): Promise<void>;
}

export interface SmsSender {
  /** Resolves once the gateway has taken the message. `to` is a number such as `+221770000001`. */
  send(to: string, text: string): Promise<void>;
}

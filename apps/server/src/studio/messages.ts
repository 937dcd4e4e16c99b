/** The field in which birpc sends what a call threw. */
interface Message {
  e?: unknown;
}

/** Structured cloning keeps an error's message but not its name or fields, such as `code`. */
export function packErrors(message: Message): Message {
  if (!(message.e instanceof Error)) return message;
  const { name, message: text, stack } = message.e;
  const fields = Object.entries(message.e).filter(([, value]) => Object(value) !== value);
  return { ...message, e: { ...Object.fromEntries(fields), name, message: text, stack } };
}

export function unpackErrors(message: Message): Message {
  return message.e ? { ...message, e: Object.assign(new Error(), message.e) } : message;
}
